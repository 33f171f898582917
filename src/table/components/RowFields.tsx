import { useRef } from "react";
import type { TextInput } from "react-native";

import { isFittableKind } from "@/projects/fits/fitSelection";
import { useProject } from "@/projects/hooks/useSession";
import { getEditableColumns, type RowDraft, type RowErrors } from "@/table/rowForm";
import { ListCard } from "@/ui/Card";
import { NumberField } from "@/ui/NumberField";
import { SwitchRow } from "@/ui/SwitchRow";
import { TextField } from "@/ui/TextField";

interface RowFieldsProps {
  draft: RowDraft;
  errors: RowErrors;
  isNew: boolean;
  onChange: (draft: RowDraft) => void;
  onSubmit: () => void;
}

export function RowFields({ draft, errors, isNew, onChange, onSubmit }: RowFieldsProps) {
  const { content } = useProject();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const columns = getEditableColumns(content);
  return (
    <>
      {columns.map(({ field, title, color, input }, index) => {
        const hasNextField = columns[index + 1]?.input === "required";
        return (
          <NumberField
            key={field}
            ref={(textInput) => {
              inputsRef.current[index] = textInput;
            }}
            label={title}
            labelColor={color === "secondaryText" ? undefined : color}
            value={draft.texts[field] ?? ""}
            error={errors[field]}
            autoFocus={isNew && index === 0}
            returnKeyType={hasNextField ? "next" : "done"}
            submitBehavior="submit"
            onChangeText={(text) =>
              onChange({ ...draft, texts: { ...draft.texts, [field]: text } })
            }
            onSubmitEditing={() =>
              hasNextField ? inputsRef.current[index + 1]?.focus() : onSubmit()
            }
          />
        );
      })}
      <TextField
        label="Label"
        value={draft.label}
        returnKeyType="done"
        inputStyle={{ textAlign: "right" }}
        onChangeText={(label) => onChange({ ...draft, label })}
        onSubmitEditing={onSubmit}
      />
      {!isNew && isFittableKind(content.dataKind) && (
        <ListCard>
          <SwitchRow
            title="Exclude from fits"
            value={draft.isExcluded}
            onChange={(isExcluded) => onChange({ ...draft, isExcluded })}
          />
        </ListCard>
      )}
    </>
  );
}
