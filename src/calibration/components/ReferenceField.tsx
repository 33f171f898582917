import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";

import { NumberField } from "@/ui/NumberField";
import type { TextFieldProps } from "@/ui/TextField";

interface ReferenceFieldProps extends TextFieldProps {
  value: string;
  /** Takes the keyboard's focus when this becomes true. */
  isFocused: boolean;
}

export function ReferenceField({ isFocused, ...props }: ReferenceFieldProps) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (isFocused) inputRef.current?.focus();
  }, [isFocused]);
  return <NumberField {...props} ref={inputRef} placeholder="Value" style={{ flex: 1 }} />;
}
