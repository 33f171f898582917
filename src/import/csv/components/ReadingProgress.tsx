import { StyleSheet, View } from "react-native";

import type { CsvImportStore } from "@/import/csv/csvImportStore";
import { useCsvImportState } from "@/import/csv/hooks/useCsvImport";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { navigateBack } from "@/ui/navigation";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";

export function ReadingProgress({ store }: { store: CsvImportStore }) {
  const { progress } = useCsvImportState(store);
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="callout" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          Reading {store.document.fileName}
        </Text>
        <ProgressBar label="Reading the file" fraction={progress} />
      </View>
      <Button title="Cancel" variant="secondary" isCompact onPress={navigateBack} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 16, padding: 12, paddingLeft: 16 },
  texts: { flex: 1, gap: 8 },
});
