import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { usePixelCache } from "@/canvas/hooks/usePixelCache";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { useAnnouncement } from "@/ui/useAnnouncement";

/** The part of the first run's progress bar that stands for decoding the image. */
const DECODING_FRACTION = 0.3;

export function PanelTitle({ title, message }: { title: string; message: string | null }) {
  useAnnouncement(title);
  return (
    <View style={styles.title}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {message !== null && (
        <Text variant="callout" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      )}
    </View>
  );
}

export function SearchProgress({
  fraction,
  isFirstRun,
}: {
  fraction: number;
  isFirstRun: boolean;
}) {
  const { progress: decodedFraction } = useSnapshot(usePixelCache().state);
  const total = DECODING_FRACTION * decodedFraction + (1 - DECODING_FRACTION) * fraction;
  return <ProgressBar label="Looking for data" fraction={isFirstRun ? total : fraction} />;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 4, gap: 2 },
});
