import { StyleSheet, View } from "react-native";

import {
  getReferenceLabel,
  isSameReference,
  updateAxis,
  updateReference,
  type AxesDraft,
  type ReferenceId,
} from "@/calibration/axesDraft";
import { AXIS_COLOR_TOKENS } from "@/calibration/axesOverlay";
import { ReferenceField } from "@/calibration/components/ReferenceField";
import type { AxisScale } from "@/geometry/types";
import {
  NONPOSITIVE_LOG_MESSAGE,
  type AxisName,
  type CalibrationProblem,
} from "@/geometry/validation";
import { Icon } from "@/ui/Icon";
import { useNumberParser } from "@/ui/NumberField";
import { SegmentedControl, type Option } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useDebouncedValue } from "@/ui/useDebouncedValue";

const SCALE_OPTIONS: readonly Option<AxisScale>[] = [
  { value: "linear", label: "Linear" },
  { value: "log", label: "Log" },
];

/** "0" is on the way to "0.1", so a problem shows only once the user pauses. */
const ERROR_DELAY_MS = 600;

interface AxisFormProps {
  draft: AxesDraft;
  axisName: AxisName;
  problems: readonly CalibrationProblem[];
  focusedId: ReferenceId | null;
  /** The reference that the user is asked for. */
  requestedId: ReferenceId | undefined;
  onEdit: (edit: (draft: AxesDraft) => AxesDraft) => void;
  onFocus: (id: ReferenceId) => void;
  onBlur: (id: ReferenceId) => void;
  /** Called once the message of a problem has been laid out. */
  onShowProblem: () => void;
}

export function AxisForm(props: AxisFormProps) {
  const { draft, axisName, problems, focusedId, requestedId, onEdit } = props;
  const parseNumber = useNumberParser();
  const { scale, references, isDetected } = draft[axisName];
  const title = draft.hasCategories ? "Value axis" : `${axisName.toUpperCase()} axis`;
  // Validation needs the whole axis, but one value is enough to see this problem.
  const hasNonpositiveLogValue =
    scale === "log" && references.some(({ text }) => (parseNumber(text) ?? 1) <= 0);
  const message = hasNonpositiveLogValue
    ? NONPOSITIVE_LOG_MESSAGE
    : problems.find((problem) => problem.axis === axisName)?.message;
  const errorMessage = useDebouncedValue(message, ERROR_DELAY_MS) === message ? message : undefined;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="headline" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {isDetected && (
            <View style={styles.badge}>
              <Icon name="sparkles" size={14} color="accent" />
              <Text variant="caption" color="accent" maxFontSizeMultiplier={1}>
                Read from image
              </Text>
            </View>
          )}
        </View>
        <SegmentedControl
          label={`${title} scale`}
          options={SCALE_OPTIONS}
          value={scale}
          onChange={(newScale) =>
            onEdit((current) => updateAxis(current, axisName, { scale: newScale }))
          }
          style={styles.scale}
        />
      </View>
      <View style={styles.fields}>
        {([0, 1] as const).map((index) => {
          const id = { axisName, index };
          return (
            <ReferenceField
              key={index}
              label={getReferenceLabel(draft, id)}
              labelColor={AXIS_COLOR_TOKENS[axisName]}
              value={references[index].text}
              isFocused={isSameReference(focusedId, id)}
              isHighlighted={isSameReference(requestedId, id)}
              onChangeText={(text) => onEdit((current) => updateReference(current, id, { text }))}
              onFocus={() => props.onFocus(id)}
              onBlur={() => props.onBlur(id)}
            />
          );
        })}
      </View>
      {errorMessage && (
        <Text
          variant="callout"
          color="error"
          maxFontSizeMultiplier={1.5}
          onLayout={props.onShowProblem}
        >
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: 14, paddingTop: 8, paddingBottom: 12, gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1, paddingLeft: 2 },
  badge: { flexDirection: "row", alignItems: "center", gap: 3 },
  scale: { width: 124 },
  fields: { flexDirection: "row", gap: 8 },
});
