import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { MappingForm } from "@/import/csv/components/MappingForm";
import { ReadingProgress } from "@/import/csv/components/ReadingProgress";
import { useCsvImportState, useCsvImportStore } from "@/import/csv/hooks/useCsvImport";
import { useImportStore } from "@/import/hooks/useImportStore";
import { setDocument } from "@/import/importStore";
import type { PickedDocument } from "@/services/documentPicker";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { useShowToast } from "@/ui/Toast";
import { useContentPadding } from "@/ui/useContentPadding";

const PICKER_ERROR = "That file couldn’t be opened. If it is stored online, download it first.";
const MAX_PROGRESS_WIDTH = 420;

export function CsvImportScreen() {
  const { document } = useSnapshot(useImportStore().state);
  return (
    <Screen>
      <ScreenHeader title="Map columns" />
      {document ? (
        <DocumentImport document={document} />
      ) : (
        <EmptyState
          icon="table"
          title="No file chosen"
          message="Choose a CSV file to import its numbers."
        >
          <ChooseFileButton title="Choose a file" />
        </EmptyState>
      )}
    </Screen>
  );
}

function DocumentImport({ document }: { document: PickedDocument }) {
  const store = useCsvImportStore(document);
  const { table, refusal, tableOptions } = useCsvImportState(store);
  const padding = useContentPadding(MAX_PROGRESS_WIDTH);

  // A refusal that the user's own delimiter caused is shown in the form, where it can be undone.
  if (table || tableOptions.delimiter) return <MappingForm store={store} />;
  if (refusal) {
    return (
      <EmptyState icon="document" title={refusal.title} message={refusal.remedy}>
        <ChooseFileButton title="Choose another file" />
      </EmptyState>
    );
  }
  return (
    <View style={[styles.centered, padding]}>
      <ReadingProgress store={store} />
    </View>
  );
}

function ChooseFileButton({ title }: { title: string }) {
  const { documentPicker } = useServices();
  const importStore = useImportStore();
  const showToast = useShowToast();

  async function chooseFile() {
    const document = await documentPicker.pickDocument();
    if (document) setDocument(importStore, document);
  }

  return <Button title={title} onPress={() => chooseFile().catch(() => showToast(PICKER_ERROR))} />;
}

const styles = StyleSheet.create({
  centered: { flex: 1, justifyContent: "center", paddingBottom: 80 },
});
