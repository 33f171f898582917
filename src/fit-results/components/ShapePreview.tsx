import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createLinePath } from "@/charts/paths";
import { useTheme, type ColorToken } from "@/ui/theme";

export const SHAPE_PREVIEW_WIDTH = 52;
const HEIGHT = 40;
const PADDING = 8;

/** A small drawing of a curve. `heights` are evenly spaced, from 0 at the bottom to 1 at the top. */
export function ShapePreview({
  heights,
  color,
}: {
  heights: readonly number[];
  color: ColorToken;
}) {
  const theme = useTheme();
  const positions = heights.flatMap((height, index) => [
    PADDING + (index / (heights.length - 1)) * (SHAPE_PREVIEW_WIDTH - 2 * PADDING),
    HEIGHT - PADDING - height * (HEIGHT - 2 * PADDING),
  ]);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: theme.inputBackground }]}>
      <Svg width={SHAPE_PREVIEW_WIDTH} height={HEIGHT}>
        <Path
          d={createLinePath(positions)}
          fill="none"
          stroke={theme[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: 10 } });
