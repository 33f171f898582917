import { ScrollView, StyleSheet } from "react-native";

import { setColumnRole } from "@/csv/read/editMapping";
import { ImportFooter } from "@/import/csv/components/ImportFooter";
import { MappingSettings } from "@/import/csv/components/MappingSettings";
import { PreviewTable } from "@/import/csv/components/PreviewTable";
import { changeMapping, type CsvImportStore } from "@/import/csv/csvImportStore";
import { useCsvImportState } from "@/import/csv/hooks/useCsvImport";
import { Notice } from "@/ui/Notice";
import { useContentPadding } from "@/ui/useContentPadding";
import { useIsShortWindow } from "@/ui/useIsShortWindow";

/** Notices of one tone share a box, which keeps the preview in sight. */
const NOTICE_TONES = ["warning", "info"] as const;

export function MappingForm({ store }: { store: CsvImportStore }) {
  const { table, mapping, result, refusal } = useCsvImportState(store);
  const padding = useContentPadding();
  // In a short window the settings would hide the notices and the preview, but not Import.
  const areSettingsLast = useIsShortWindow();
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        {!areSettingsLast && <MappingSettings store={store} />}
        {refusal && (
          <Notice
            tone="error"
            message={`${refusal.title} with this delimiter. Choose another one.`}
          />
        )}
        {NOTICE_TONES.map((tone) => {
          const texts = result?.notices
            .filter((notice) => notice.tone === tone)
            .map(({ text }) => text);
          return texts?.length ? (
            <Notice key={tone} tone={tone} message={texts.join("\n")} />
          ) : null;
        })}
        {table && mapping && (
          <PreviewTable
            table={table}
            roles={mapping.roles}
            invalidRowIndexes={result?.invalidRowIndexes}
            onRoleChange={(index, role) =>
              void changeMapping(store, setColumnRole(mapping, index, role))
            }
          />
        )}
        {areSettingsLast && <MappingSettings store={store} />}
      </ScrollView>
      <ImportFooter store={store} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: 8, gap: 12 },
});
