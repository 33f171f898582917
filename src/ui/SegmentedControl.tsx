import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { FloatingSurface } from "@/ui/FloatingSurface";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, TOOLBAR_FONT_SCALE, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** Below this width, four segments between two header buttons need the smaller type. */
const NARROW_WINDOW_WIDTH = 360;

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

interface SegmentedControlProps<Value> {
  /** What a screen reader says for the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A glass capsule with an accented selection, for use over content. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isFloating,
  style,
}: SegmentedControlProps<Value>) {
  const theme = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const Track = isFloating ? FloatingSurface : View;
  const thumbColor = isFloating ? theme.accentTint : theme.raisedBackground;
  const selectedTextColor = isFloating ? "accent" : "text";
  return (
    <Track
      role="tablist"
      aria-label={label}
      style={[styles.track, !isFloating && { backgroundColor: theme.inputBackground }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: thumbColor }]} />}
            <Text
              variant={isNarrow ? "caption" : "callout"}
              weight="semibold"
              color={isSelected ? selectedTextColor : "secondaryText"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Track>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: MIN_TARGET_SIZE / 2, paddingHorizontal: 4 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  thumb: { position: "absolute", top: 4, bottom: 4, left: 0, right: 0, borderRadius: 18 },
});
