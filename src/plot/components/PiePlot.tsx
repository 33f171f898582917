import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PieChart } from "@/charts/components/PieChart";
import { formatShare, formatValue } from "@/charts/displayFormat";
import { createPieSlices, getSliceColorIndex, type PieSlice } from "@/charts/pieSlices";
import { ImageCard } from "@/plot/components/ImageCard";
import { OverImageChip } from "@/plot/components/OverImageChip";
import { ReadoutBar } from "@/plot/components/ReadoutBar";
import { usePlotHeight } from "@/plot/hooks/usePlotHeight";
import { createReadout } from "@/plot/readout";
import { usePreferences } from "@/preferences/usePreferences";
import { getShareWarning } from "@/projects/dataWarnings";
import { describePointCount } from "@/projects/descriptions";
import { useProject } from "@/projects/hooks/useSession";
import { Card, ListCard } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { getSeriesColor, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const MAX_PIE_HEIGHT = 340;

interface SliceRowProps {
  slices: readonly PieSlice[];
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

function SliceRow({ slices, index, isSelected, onPress }: SliceRowProps) {
  const theme = useTheme();
  const { label, share, value } = slices[index];
  const colorIndex = getSliceColorIndex(index, slices.length, theme.seriesColors.length);
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: theme.accentTint }]}
    >
      <View style={[styles.number, { backgroundColor: getSeriesColor(theme, colorIndex) }]}>
        <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.2}>
          {index + 1}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text style={styles.label}>{label}</Text>
        {value !== null && (
          <Text variant="callout" color="secondaryText" isTabular>
            {formatValue(value)}
          </Text>
        )}
      </View>
      <Text variant="headline" isTabular maxFontSizeMultiplier={1.5} style={styles.share}>
        {formatShare(share)}
      </Text>
    </Touchable>
  );
}

export function PiePlot() {
  const { image, content } = useProject();
  const { decimals } = usePreferences();
  const height = Math.min(usePlotHeight(), MAX_PIE_HEIGHT);
  const [isOverImage, setIsOverImage] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { points } = content.series[0];
  const slices = createPieSlices(points, content.pieTotal);
  const shareWarning = getShareWarning(points);
  const selectedSlice = selectedIndex === null ? undefined : slices[selectedIndex];
  const readout =
    selectedSlice &&
    createReadout(
      `${selectedSlice.label} · ${formatShare(selectedSlice.share)}`,
      { Value: selectedSlice.value ?? selectedSlice.share },
      decimals,
    );

  return (
    <>
      {image && isOverImage ? (
        <ImageCard image={image} series={content.series} curves={[]} />
      ) : (
        <Card>
          <View style={{ height }}>
            <PieChart
              label={`Pie of ${describePointCount(points.length, "slices")}`}
              slices={slices}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          </View>
          <ReadoutBar readout={readout ?? null} hint="Tap a slice to read its value." />
        </Card>
      )}
      {image && (
        <OverImageChip isSelected={isOverImage} onPress={() => setIsOverImage(!isOverImage)} />
      )}
      {shareWarning && <Notice tone="warning" message={shareWarning} />}
      <ListCard>
        {slices.map((_, index) => (
          <SliceRow
            key={index}
            slices={slices}
            index={index}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  number: {
    width: 26,
    height: 26,
    borderRadius: 8,
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  label: { flexGrow: 1, flexShrink: 1 },
  share: { minWidth: 60, textAlign: "right" },
});
