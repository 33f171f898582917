import { StyleSheet, View } from "react-native";

import { describeMetrics } from "@/charts/displayFormat";
import { TruncatedFormula } from "@/fit-results/components/Formula";
import { SHAPE_PREVIEW_WIDTH, ShapePreview } from "@/fit-results/components/ShapePreview";
import { getModel } from "@/fitting/catalog";
import { getShapePreview } from "@/fitting/shapePreview";
import type { FitResult } from "@/fitting/types";
import { getTypesetFormula } from "@/fitting/typeset";
import { Icon } from "@/ui/Icon";
import { DisclosureIcon } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const PADDING = 14;
const GAP = 10;
const ICON_SIZE = 26;
const FORMULA_FONT_SIZE = 15;
/** A longer formula is cut off. Model Detail shows all of it. */
const MIN_FORMULA_SCALE = 0.85;

function describeFit(fit: FitResult, isStale: boolean): string {
  if (isStale) return "Stale";
  return fit.message ? `Failed: ${fit.message}` : describeMetrics(fit, ["rSquared", "aicc"]);
}

interface ModelRowProps {
  modelId: string;
  /** The saved fit of the model to the active series. */
  fit: FitResult | undefined;
  isStale: boolean;
  isDisabled: boolean;
  width: number;
  onPress: (modelId: string, needsFit: boolean) => void;
}

export function ModelRow({ modelId, fit, isStale, isDisabled, width, onPress }: ModelRowProps) {
  const { name } = getModel(modelId);
  const needsFit = !fit || isStale;
  const status = fit ? describeFit(fit, isStale) : "";
  const isUnavailable = isDisabled && needsFit;
  const actionColor = isUnavailable ? "disabledText" : "accent";
  const heights = getShapePreview(modelId);
  const math = getTypesetFormula(modelId);
  return (
    <Touchable
      aria-label={[needsFit ? `Fit ${name}` : name, status].filter(Boolean).join(", ")}
      disabled={isUnavailable}
      onPress={() => onPress(modelId, needsFit)}
      style={styles.row}
    >
      <ShapePreview heights={heights} color={actionColor} />
      <View style={styles.texts}>
        <Text variant="headline" maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <TruncatedFormula
          math={math}
          fontSize={FORMULA_FONT_SIZE}
          color="secondaryText"
          maxWidth={width - 2 * (PADDING + GAP) - SHAPE_PREVIEW_WIDTH - ICON_SIZE}
          minScale={MIN_FORMULA_SCALE}
        />
        {status !== "" && (
          <Text variant="caption" weight="medium" color={isStale ? "warning" : "secondaryText"}>
            {status}
          </Text>
        )}
      </View>
      {needsFit ? <Icon name="play" size={ICON_SIZE} color={actionColor} /> : <DisclosureIcon />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    paddingVertical: 10,
    paddingHorizontal: PADDING,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
  },
  texts: { flex: 1, gap: 3 },
});
