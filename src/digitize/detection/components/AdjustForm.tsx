import { StyleSheet, View } from "react-native";

import type { Size } from "@/canvas/types";
import { type Detection, INITIAL_SETTINGS } from "@/digitize/detection/hooks/useDetection";
import { ListCard } from "@/ui/Card";
import { type Option, SegmentedControl } from "@/ui/SegmentedControl";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";

export const DEFAULT_CURVE_POINT_COUNT = 50;

const SENSITIVITY_OPTIONS = [
  { value: 0.2, label: "Low" },
  { value: INITIAL_SETTINGS.sensitivity, label: "Normal" },
  { value: 0.75, label: "High" },
  { value: 1, label: "Highest" },
];
const POINT_COUNT_OPTIONS = [20, DEFAULT_CURVE_POINT_COUNT, 100, 200, 500].map((value) => ({
  value,
  label: String(value),
}));

interface ChoiceRowProps {
  label: string;
  options: readonly Option<number>[];
  value: number;
  onChange: (value: number) => void;
}

function ChoiceRow(props: ChoiceRowProps) {
  return (
    <View style={styles.choice}>
      <Text
        variant="callout"
        weight="semibold"
        maxFontSizeMultiplier={1.4}
        aria-hidden
        style={styles.label}
      >
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </View>
  );
}

function createCentralArea({ width, height }: Size) {
  return [
    { px: 0.35 * width, py: 0.35 * height },
    { px: 0.65 * width, py: 0.6 * height },
  ] as const;
}

interface AdjustFormProps {
  detection: Detection;
  imageSize: Size;
  canIgnoreArea: boolean;
  curvePointCount: number;
  onCurvePointCountChange: (pointCount: number) => void;
}

export function AdjustForm(props: AdjustFormProps) {
  const { detection, imageSize, canIgnoreArea } = props;
  const { sensitivity, ignoredArea } = detection.settings;
  return (
    <ListCard>
      <ChoiceRow
        label="Sensitivity"
        options={SENSITIVITY_OPTIONS}
        value={sensitivity}
        onChange={(value) => detection.changeSettings({ sensitivity: value })}
      />
      {detection.groups?.some(({ style }) => style === "curve") && (
        <ChoiceRow
          label="Points per curve"
          options={POINT_COUNT_OPTIONS}
          value={props.curvePointCount}
          onChange={props.onCurvePointCountChange}
        />
      )}
      {canIgnoreArea && (
        <SwitchRow
          title="Ignore an area"
          subtitle={ignoredArea ? "Drag its two corners." : "Such as a legend or an inset."}
          value={ignoredArea !== null}
          onChange={(isOn) =>
            detection.changeSettings({ ignoredArea: isOn ? createCentralArea(imageSize) : null })
          }
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  choice: { padding: 12, paddingTop: 10, gap: 6 },
  label: { paddingHorizontal: 4 },
});
