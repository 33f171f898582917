import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { TypesetMath } from "@/fitting/types";
import { Text } from "@/ui/Text";
import { useTheme, type ColorToken } from "@/ui/theme";

const MAX_FONT_SCALE = 1.5;

interface FormulaProps {
  math: TypesetMath;
  fontSize: number;
  color?: ColorToken;
  /** A wider formula shrinks to fit, down to `minScale` of its size. */
  maxWidth?: number;
  minScale?: number;
}

function useFullWidth(math: TypesetMath, fontSize: number): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return math.heightEm * fontSize * fontScale * math.aspectRatio;
}

/** Typeset mathematics. It is decorative: the view that contains it carries the label. */
export function Formula({
  math,
  fontSize,
  color = "text",
  maxWidth = Infinity,
  minScale = 0,
}: FormulaProps) {
  const theme = useTheme();
  const fullWidth = useFullWidth(math, fontSize);
  const width = Math.max(Math.min(fullWidth, maxWidth), minScale * fullWidth);
  const size = { width, height: width / math.aspectRatio };
  return (
    <View aria-hidden style={size}>
      <Svg viewBox={math.viewBox} {...size}>
        <Path d={math.glyphPath} fill={theme[color]} />
        {math.rulePath !== "" && <Path d={math.rulePath} fill={theme[color]} />}
      </Svg>
    </View>
  );
}

/** A formula that ends in an ellipsis if it is wider than `maxWidth` at `minScale`. */
export function TruncatedFormula(props: Required<FormulaProps>) {
  const isTruncated = props.minScale * useFullWidth(props.math, props.fontSize) > props.maxWidth;
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.clip}>
        <Formula {...props} />
      </View>
      {isTruncated && (
        <Text variant="caption" color={props.color}>
          …
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  clip: { flexShrink: 1, overflow: "hidden" },
});
