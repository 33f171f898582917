import { useState } from "react";

import { formatShare } from "@/charts/displayFormat";
import { formatEditableNumber, formatNumber } from "@/numbers/formatNumber";
import { usePreferences } from "@/preferences/usePreferences";
import { describePointCount } from "@/projects/descriptions";
import { setPointLabel } from "@/projects/edits/pointEdits";
import { setPieTotal } from "@/projects/edits/sliceEdits";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { ModalSheet } from "@/ui/ModalSheet";
import { NumberField, useNumberParser } from "@/ui/NumberField";
import { TextField } from "@/ui/TextField";
import { useShowToast } from "@/ui/Toast";

/** Opens the sheet for the names of the slices and the pie's total. */
export function SlicesButton() {
  const title = describePointCount(useActiveSeries().points.length, "slices");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        title={title}
        aria-label={`Names and total, ${title}`}
        leading={<Icon name="edit" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SlicesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SlicesSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const services = useServices();
  const showToast = useShowToast();
  const parseNumber = useNumberParser();
  const { decimals } = usePreferences();
  const { pieTotal } = useProject().content;
  const series = useActiveSeries();
  const [namesById, setNamesById] = useState<Record<number, string>>({});
  const [totalText, setTotalText] = useState(
    pieTotal === null ? "" : formatEditableNumber(pieTotal, services.getDecimalSeparator()),
  );
  const total = parseNumber(totalText);
  const isTotalValid = total === null ? totalText.trim() === "" : total > 0;

  function saveAndClose() {
    editContent(session, (content) =>
      Object.entries(namesById).reduce(
        (current, [id, name]) => setPointLabel(current, series.id, Number(id), name.trim()),
        isTotalValid ? setPieTotal(content, total) : content,
      ),
    );
    if (!isTotalValid) showToast("The total wasn’t changed. It must be a number above 0.");
    onClose();
  }

  const subtitle =
    series.points.length > 0
      ? "Name them, and enter a total to get values."
      : "Tap the lines between slices first, then name them here.";
  return (
    <ModalSheet title="Slices" subtitle={subtitle} onClose={saveAndClose}>
      <NumberField
        label="Total"
        placeholder="Optional"
        value={totalText}
        onChangeText={setTotalText}
        error={total !== null && !isTotalValid ? "Enter a total above 0." : null}
      />
      {series.points.map(({ id, label, y: share }, index) => (
        <TextField
          key={id}
          label={formatShare(share)}
          aria-label={`Name of slice ${index + 1}, ${formatShare(share)}`}
          placeholder="Name"
          value={namesById[id] ?? label}
          onChangeText={(name) => setNamesById({ ...namesById, [id]: name })}
          hint={
            total !== null && isTotalValid ? `Value ${formatNumber(share * total, decimals)}` : null
          }
          returnKeyType="done"
        />
      ))}
      <Button title="Done" disabled={!isTotalValid} onPress={saveAndClose} />
    </ModalSheet>
  );
}
