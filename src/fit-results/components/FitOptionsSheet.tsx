import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Weighting } from "@/fitting/types";
import { formatEditableNumber } from "@/numbers/formatNumber";
import { updateSeries } from "@/projects/content";
import { getWeighting, isPointFitted } from "@/projects/fits/fitSelection";
import { useProject, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import type { Series } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { ModalSheet } from "@/ui/ModalSheet";
import { NumberField, useNumberParser } from "@/ui/NumberField";
import { SegmentedControl, type Option } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";

const WEIGHTING_OPTIONS: Option<Weighting>[] = [
  { value: "absolute", label: "Absolute" },
  { value: "relative", label: "Relative" },
];

const WEIGHTING_DESCRIPTIONS: Record<Weighting, string> = {
  absolute: "Every point’s distance from the curve counts the same. This suits a linear Y axis.",
  relative:
    "Distances count as a fraction of y, so small values matter as much as large ones. This suits a log Y axis.",
};

function describeFittedCount({ points }: Series, minX: number | null, maxX: number | null): string {
  const fitOptions = { minX, maxX, residuals: null };
  let count = 0;
  for (const point of points) if (isPointFitted(point, fitOptions)) count++;
  const [fittedText, totalText] = [count, points.length].map((n) => n.toLocaleString("en-US"));
  return `Fits use ${fittedText} of ${totalText}. The rest stay in the project.`;
}

/** Edits the X range and the residual weighting of `series`, as one undo step. */
export function FitOptionsSheet({ series, onClose }: { series: Series; onClose: () => void }) {
  const session = useSession();
  const { content } = useProject();
  const separator = useServices().getDecimalSeparator();
  const parseNumber = useNumberParser();
  const { fitOptions } = series;
  const formatLimit = (limit: number | null) =>
    limit === null ? "" : formatEditableNumber(limit, separator);
  const [minText, setMinText] = useState(formatLimit(fitOptions.minX));
  const [maxText, setMaxText] = useState(formatLimit(fitOptions.maxX));
  const savedWeighting = getWeighting(content, series);
  const [weighting, setWeighting] = useState(savedWeighting);

  const [minX, maxX] = [parseNumber(minText), parseNumber(maxText)];
  const isReversed = minX !== null && maxX !== null && minX >= maxX;
  const isValid =
    !isReversed && [minText, maxText].every((text) => !text.trim() || parseNumber(text) !== null);

  function applyOptions() {
    onClose();
    if (minX === fitOptions.minX && maxX === fitOptions.maxX && weighting === savedWeighting)
      return;
    const residuals = weighting === savedWeighting ? fitOptions.residuals : weighting;
    editContent(session, (current) =>
      updateSeries(current, series.id, () => ({ fitOptions: { minX, maxX, residuals } })),
    );
  }

  return (
    <ModalSheet title="Fit options" onClose={onClose}>
      <Text role="heading" variant="headline" style={styles.text}>
        X range
      </Text>
      <NumberField
        label="From X"
        placeholder="No limit"
        value={minText}
        onChangeText={setMinText}
      />
      <NumberField
        label="To X"
        placeholder="No limit"
        value={maxText}
        onChangeText={setMaxText}
        error={isReversed ? "The end of the range must be above its start." : null}
        hint={isValid ? describeFittedCount(series, minX, maxX) : null}
      />
      <Text role="heading" variant="headline" style={styles.text}>
        Residuals
      </Text>
      <SegmentedControl
        label="Residuals"
        options={WEIGHTING_OPTIONS}
        value={weighting}
        onChange={setWeighting}
      />
      <Text variant="callout" color="secondaryText" style={styles.text}>
        {WEIGHTING_DESCRIPTIONS[weighting]}
      </Text>
      <Button title="Apply" disabled={!isValid} onPress={applyOptions} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 4 } });
