import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { RowChanges } from "@/projects/edits/rowEdits";
import { useProject } from "@/projects/hooks/useSession";
import type { DataPoint } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { RowFields } from "@/table/components/RowFields";
import { createRowDraft, readRowDraft } from "@/table/rowForm";
import { Button } from "@/ui/Button";
import { ConfirmForm } from "@/ui/ConfirmForm";
import { IconButton } from "@/ui/IconButton";
import { ModalSheet } from "@/ui/ModalSheet";
import { BUTTON_HEIGHT, useTheme } from "@/ui/theme";

interface RowEditorProps {
  title: string;
  /** Null for a new row. */
  point: DataPoint | null;
  onSave: (changes: RowChanges) => void;
  onDelete: (point: DataPoint) => void;
  onClose: () => void;
}

export function RowEditor({ title, point, onSave, onDelete, onClose }: RowEditorProps) {
  const theme = useTheme();
  const { content } = useProject();
  const separator = useServices().getDecimalSeparator();
  const [initialDraft] = useState(() => createRowDraft(content, point, separator));
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A second tap can arrive before the sheet unmounts, and would add the row twice.
  const isSavedRef = useRef(false);
  const { changes, errors } = readRowDraft(content, draft, initialDraft, separator);
  const isChanged = JSON.stringify(draft) !== JSON.stringify(initialDraft);

  function submitRow() {
    setShowsErrors(true);
    if (!changes || isSavedRef.current) return;
    isSavedRef.current = true;
    onSave(changes);
    onClose();
  }

  function deleteRow(deletedPoint: DataPoint) {
    onDelete(deletedPoint);
    onClose();
  }

  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <ModalSheet title="Discard your changes?" onClose={keepEditing}>
        <ConfirmForm
          message="What you typed hasn’t been saved."
          confirmTitle="Discard"
          onConfirm={onClose}
          onCancel={keepEditing}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={title} onClose={isChanged ? () => setIsConfirmingDiscard(true) : onClose}>
      <RowFields
        draft={draft}
        errors={showsErrors ? errors : {}}
        isNew={!point}
        onChange={setDraft}
        onSubmit={submitRow}
      />
      <View style={styles.actions}>
        {point && (
          <IconButton
            icon="delete"
            label="Delete row"
            color="error"
            onPress={() => deleteRow(point)}
            style={[styles.deleteButton, { backgroundColor: theme.errorTint }]}
          />
        )}
        <Button title={point ? "Save" : "Add"} onPress={submitRow} style={styles.saveButton} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 12 },
  deleteButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: BUTTON_HEIGHT / 2 },
  saveButton: { flex: 1 },
});
