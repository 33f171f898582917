import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Formula } from "@/fit-results/components/Formula";
import { getModel } from "@/fitting/catalog";
import { getTypesetFormula } from "@/fitting/typeset";

const FONT_SIZE = 20;
const PADDING = 16;
/** A formula that is still too wide at this scale scrolls sideways. */
const MIN_SCALE = 0.65;

export function FormulaHeading({ modelId }: { modelId: string }) {
  const [width, setWidth] = useState(Infinity);
  return (
    <ScrollView
      horizontal
      accessible
      role="img"
      aria-label={`Formula: ${getModel(modelId).formula}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      contentContainerStyle={styles.content}
    >
      <Formula
        math={getTypesetFormula(modelId)}
        fontSize={FONT_SIZE}
        maxWidth={width - 2 * PADDING}
        minScale={MIN_SCALE}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: PADDING,
    paddingVertical: 12,
  },
});
