import { useState } from "react";
import { FlatList, StyleSheet, View, type CellRendererProps } from "react-native";

import { getColumnName } from "@/csv/read/mappedColumns";
import { PREVIEW_ROW_COUNT } from "@/csv/read/notices";
import type { ColumnRole, CsvColumn, CsvTable } from "@/csv/types";
import { PreviewColumn } from "@/import/csv/components/PreviewColumn";
import { Card } from "@/ui/Card";
import { OptionSheet } from "@/ui/OptionSheet";
import { Text } from "@/ui/Text";

const ROLE_OPTIONS = (
  ["X", "Y", "Label", "Value", "Series", "Bin low", "Bin high", "Ignore"] as const
).map((role) => ({ value: role, label: role }));

interface PreviewTableProps {
  table: CsvTable;
  roles: readonly ColumnRole[];
  invalidRowIndexes: ReadonlyMap<number, readonly number[]> | undefined;
  onRoleChange: (columnIndex: number, role: ColumnRole) => void;
}

/** The first rows under a role picker per column. The columns are virtualized for wide files. */
export function PreviewTable({ table, roles, invalidRowIndexes, onRoleChange }: PreviewTableProps) {
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const rows = table.rows.slice(0, PREVIEW_ROW_COUNT);
  return (
    <View style={styles.container}>
      <Card>
        <FlatList
          horizontal
          data={table.columns}
          initialNumToRender={5}
          maxToRenderPerBatch={3}
          windowSize={5}
          keyExtractor={(_column, index) => String(index)}
          CellRendererComponent={GrowingCell}
          contentContainerStyle={styles.columns}
          renderItem={({ item: column, index }) => (
            <PreviewColumn
              name={getColumnName(table, index)}
              role={roles[index]}
              cells={rows.map((row) => row[index] ?? "")}
              invalidRowIndexes={invalidRowIndexes?.get(index) ?? []}
              isNumeric={column.kind === "number"}
              onRolePress={() => setPickerIndex(index)}
            />
          )}
        />
      </Card>
      {table.rows.length > rows.length && (
        <Text variant="caption" color="secondaryText" isCentered>
          Showing the first {rows.length} rows
        </Text>
      )}
      {pickerIndex !== null && (
        <OptionSheet
          title={`Use “${getColumnName(table, pickerIndex)}” as`}
          options={ROLE_OPTIONS}
          value={roles[pickerIndex]}
          onChange={(role) => onRoleChange(pickerIndex, role)}
          onClose={() => setPickerIndex(null)}
        />
      )}
    </View>
  );
}

/** Lets a few narrow columns share the width of the card. */
function GrowingCell({ style, children, onLayout }: CellRendererProps<CsvColumn>) {
  return (
    <View onLayout={onLayout} style={[style, styles.cell]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  columns: { flexGrow: 1 },
  cell: { flexGrow: 1 },
});
