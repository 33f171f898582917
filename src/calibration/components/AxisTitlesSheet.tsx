import { updateAxis, type AxesDraft } from "@/calibration/axesDraft";
import { MAX_NAME_LENGTH } from "@/projects/types";
import { Button } from "@/ui/Button";
import { ModalSheet } from "@/ui/ModalSheet";
import { TextField } from "@/ui/TextField";

interface AxisTitlesSheetProps {
  draft: AxesDraft;
  onEdit: (edit: (draft: AxesDraft) => AxesDraft) => void;
  onClose: () => void;
}

export function AxisTitlesSheet({ draft, onEdit, onClose }: AxisTitlesSheetProps) {
  const labels = draft.hasCategories
    ? { x: "Categories", y: "Values" }
    : { x: "X title", y: "Y title" };
  return (
    <ModalSheet
      title="Axis titles"
      subtitle="Optional. They become the column names."
      onClose={onClose}
    >
      {(["x", "y"] as const).map((axisName) => (
        <TextField
          key={axisName}
          label={labels[axisName]}
          placeholder="Quantity (unit)"
          value={draft[axisName].title}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={(title) => onEdit((current) => updateAxis(current, axisName, { title }))}
        />
      ))}
      <Button title="Save" onPress={onClose} />
    </ModalSheet>
  );
}
