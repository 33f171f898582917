import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";

import { TextField } from "@/ui/TextField";

const isAndroid = Platform.OS === "android";

function renderField(props) {
  jest.useFakeTimers();
  const ref = createRef();
  render(<TextField label="X1" value="250" ref={ref} {...props} />);
  Object.assign(ref.current, { focus: jest.fn(), setSelection: jest.fn() });
  return { input: ref.current, element: screen.getByLabelText("X1") };
}

it("selects its text on focus, on Android without the prop that selects typed text", () => {
  const { input, element } = renderField({ selectTextOnFocus: true });

  fireEvent(element, "focus");

  expect(element.props.selectTextOnFocus).toBe(isAndroid ? undefined : true);
  expect(input.setSelection.mock.calls).toEqual(isAndroid ? [[0, 3]] : []);
});

it("selects nothing when it is empty on focus", () => {
  const { element } = renderField({ selectTextOnFocus: true, value: "" });

  expect(element.props.selectTextOnFocus).toBeFalsy();
});

it("takes the focus, on Android only after a modal's window has opened", () => {
  const { input, element } = renderField({ autoFocus: true });

  act(() => jest.advanceTimersByTime(1000));

  expect(element.props.autoFocus).toBe(isAndroid ? undefined : true);
  expect(input.focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
