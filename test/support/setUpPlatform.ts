import "expo-router/testing-library";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// The jest-expo mock of the ExpoUI module lacks getMaterialColors and ObservableState.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const getMaterialColors = () => new Proxy({}, { get: () => "#000000ff" });
  function ObservableState({ value }) {
    return { getValue: () => value, setValue: (next) => (value = next.value), release() {} };
  }
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === "ExpoUI"
        ? { ...expo.requireNativeModule(name), getMaterialColors, ObservableState }
        : expo.requireNativeModule(name),
  };
});

// On Android each symbol loads its font and then sets state, outside any act() scope.
jest.mock("expo-symbols", () => ({ SymbolView: () => null }));

// The router's testing library mocks Reanimated, but the canvas needs its real shared values.
jest.dontMock("react-native-reanimated");
