import { useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";

import type { TypesetMath } from "@/fitting/types";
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

/** Typeset mathematics. It is decorative: the view that contains it carries the label. */
export function Formula({
  math,
  fontSize,
  color = "text",
  maxWidth = Infinity,
  minScale = 0,
}: FormulaProps) {
  const theme = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fullWidth = math.heightEm * fontSize * fontScale * math.aspectRatio;
  const width = Math.max(Math.min(fullWidth, maxWidth), minScale * fullWidth);
  const size = { width, height: width / math.aspectRatio };
  return (
    <View aria-hidden style={size}>
      <SvgXml xml={math.xml} {...size} color={theme[color]} />
    </View>
  );
}
