import { useState } from "react";

import type { PointHandle } from "@/digitize/handles";
import { setPointLabel } from "@/projects/edits/pointEdits";
import { useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { ModalSheet } from "@/ui/ModalSheet";
import { TextField } from "@/ui/TextField";

export function BarLabelButton({ bar }: { bar: PointHandle }) {
  const session = useSession();
  /** Null while the sheet is closed. */
  const [text, setText] = useState<string | null>(null);

  function saveLabel() {
    const label = (text ?? bar.point.label).trim();
    editContent(session, (content) => setPointLabel(content, bar.seriesId, bar.pointId, label));
    setText(null);
  }

  return (
    <>
      <Chip
        title="Label"
        aria-label={bar.point.label ? `Edit label ${bar.point.label}` : "Add label"}
        color="accent"
        backgroundColor="accentTint"
        onPress={() => setText(bar.point.label)}
      />
      {text !== null && (
        <ModalSheet title="Label this bar" onClose={saveLabel}>
          <TextField
            label="Label"
            value={text}
            onChangeText={setText}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={saveLabel}
          />
          <Button title="Done" onPress={saveLabel} />
        </ModalSheet>
      )}
    </>
  );
}
