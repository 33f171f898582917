import { useState } from "react";

import { Button } from "@/ui/Button";
import { TextField } from "@/ui/TextField";

interface NameFormProps {
  initialName: string;
  maxLength: number;
  onSubmit: (name: string) => unknown;
}

/** The content of a `ModalSheet` that asks for a non-empty name. */
export function NameForm({ initialName, maxLength, onSubmit }: NameFormProps) {
  const [text, setText] = useState(initialName);
  const name = text.trim();
  return (
    <>
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        maxLength={maxLength}
        error={name === "" ? "Enter a name." : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => name !== "" && onSubmit(name)}
      />
      <Button title="Save" disabled={name === ""} onPress={() => onSubmit(name)} />
    </>
  );
}
