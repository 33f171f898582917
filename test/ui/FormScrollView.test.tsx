import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform, TextInput } from "react-native";

import { FormScrollView } from "@/ui/FormScrollView";

it("scrolls a field that the keyboard would cover into view on iOS", () => {
  const measureLayout = (_ancestor, onSuccess) => onSuccess(0, 300, 200, 44);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({ measureLayout });
  const ref = createRef();
  render(<FormScrollView ref={ref} testID="form" />);

  fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: 200 } } });

  expect(ref.current.scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? [[{ y: 168 }]] : []);
});
