import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ReadingProgress } from "@/import/csv/components/ReadingProgress";
import { createCsvProject } from "@/import/csv/createCsvProject";
import type { CsvImportStore } from "@/import/csv/csvImportStore";
import { useCsvImportState } from "@/import/csv/hooks/useCsvImport";
import { describeCount } from "@/numbers/describeCount";
import { useProjectStore } from "@/projects/hooks/useProjectStore";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { useBottomInset } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";
import { useDebouncedValue } from "@/ui/useDebouncedValue";

const SAVE_ERROR = "The project couldn’t be saved. Free up some storage and try again.";
/** A small file is read again within this time, and its button does not flicker. */
const PROGRESS_DELAY_MS = 200;

export function ImportFooter({ store }: { store: CsvImportStore }) {
  const projectStore = useProjectStore();
  const navigation = useNavigation();
  const { result, isReading } = useCsvImportState(store);
  const isReadingSlowly = useDebouncedValue(isReading, PROGRESS_DELAY_MS) && isReading;
  const [saveStatus, setSaveStatus] = useState<"idle" | "saving" | "failed">("idle");
  const padding = useContentPadding();
  const paddingBottom = useBottomInset();

  async function importRows() {
    if (isReading) return;
    setSaveStatus("saving");
    const id = await createCsvProject(projectStore, store).catch(() => null);
    if (id === null) setSaveStatus("failed");
    else if (navigation.isFocused())
      router.replace({ pathname: "/project/[id]", params: { id, view: "table" } });
  }

  const errorMessage = result?.problem ?? (saveStatus === "failed" ? SAVE_ERROR : null);
  return (
    <View style={[styles.footer, padding, { paddingBottom }]}>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {isReadingSlowly ? (
        <ReadingProgress store={store} />
      ) : (
        <Button
          title={
            result?.dataset ? `Import ${describeCount(result.importedRowCount, "row")}` : "Import"
          }
          disabled={!result?.dataset}
          isBusy={saveStatus === "saving"}
          onPress={importRows}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 8, gap: 8 },
});
