import { ScrollView, StyleSheet, View } from "react-native";

import { countRows, writeCsv, type CsvFormat } from "@/csv/write/writeCsv";
import type { ExportFile } from "@/export/shareDataset";
import { describeCount } from "@/numbers/describeCount";
import { runTaskSync } from "@/tasks/task";
import { Divider, Card } from "@/ui/Card";
import { IconTile, ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

const PREVIEW_ROW_COUNT = 5;
const MAX_LINE_LENGTH = 200;

/** The file's name and size in rows, over its first lines exactly as they will be written. */
export function FilePreview({ file, format }: { file: ExportFile; format: CsvFormat }) {
  const rowCount = countRows(file.dataset);
  const lines = runTaskSync(writeCsv(file.dataset, format, PREVIEW_ROW_COUNT))
    .slice(0, -1)
    .split("\n");
  return (
    <Card>
      <ListRow
        title={file.fileName}
        subtitle={`${describeCount(rowCount, "row")} · ${describeCount(format.decimals, "decimal")}`}
        leading={<IconTile icon="document" />}
      />
      <Divider />
      <ScrollView horizontal>
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <Text
              key={index}
              variant="callout"
              weight={index === 0 ? "semibold" : "regular"}
              isTabular={index > 0}
              numberOfLines={1}
            >
              {line.slice(0, MAX_LINE_LENGTH).replace(/\t/g, "  →  ")}
            </Text>
          ))}
          {rowCount > PREVIEW_ROW_COUNT && (
            <Text variant="callout" color="secondaryText">
              and {describeCount(rowCount - PREVIEW_ROW_COUNT, "more row")}
            </Text>
          )}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: 16, paddingVertical: 12, gap: 4 },
});
