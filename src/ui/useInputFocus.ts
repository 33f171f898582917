import { useEffect, useImperativeHandle, useRef, type Ref } from "react";
import { Platform, type TextInput, type TextInputProps } from "react-native";

/** Long enough for the window of a new `Modal` to take the input focus. */
const ANDROID_FOCUS_DELAY_MS = 200;

type FocusProps = Pick<TextInputProps, "autoFocus" | "selectTextOnFocus" | "value">;

/**
 * Implements `autoFocus` and `selectTextOnFocus` on Android, where the native props fail:
 *
 * - `selectTextOnFocus` also selects at the first layout after the focus, which typing can cause.
 *   The next key then replaces the text, so that "250" becomes "50".
 * - `autoFocus` in a new `Modal` runs before its window can show the keyboard.
 */
export function useInputFocus(
  { autoFocus, selectTextOnFocus, value }: FocusProps,
  forwardedRef?: Ref<TextInput>,
) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(forwardedRef, () => inputRef.current as TextInput);
  const isAndroid = Platform.OS === "android";
  // The selection can follow the focus late, and in an empty field would take the first typed key.
  const selectsText = selectTextOnFocus && Boolean(value);

  useEffect(() => {
    if (!isAndroid || !autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAndroid, autoFocus]);

  return {
    inputRef,
    nativeProps: isAndroid ? {} : { autoFocus, selectTextOnFocus: selectsText },
    handleFocus() {
      if (isAndroid && selectTextOnFocus && value) inputRef.current?.setSelection(0, value.length);
    },
  };
}
