import type { Ref } from "react";
import { FlatList, StyleSheet } from "react-native";

import { usePreferences } from "@/preferences/usePreferences";
import { useActiveSeries } from "@/projects/hooks/useSession";
import type { DataPoint } from "@/projects/types";
import { SidewaysScroll } from "@/table/components/SidewaysScroll";
import { TableHeader } from "@/table/components/TableHeader";
import { TableRow } from "@/table/components/TableRow";
import { HEADER_HEIGHT } from "@/table/components/tableStyles";
import { useTableLayout } from "@/table/hooks/useTableLayout";
import { Card } from "@/ui/Card";

interface DataTableProps {
  listRef: Ref<FlatList<DataPoint>>;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<number> | null;
  overlappingIds: ReadonlySet<number> | null;
  highlightedId: number | null;
  onRowPress: (point: DataPoint) => void;
  onRowLongPress: (point: DataPoint) => void;
}

/** The rows of the active series. They are virtualized, and scroll sideways when they are wide. */
export function DataTable({
  listRef,
  selectedIds,
  overlappingIds,
  highlightedId,
  onRowPress,
  onRowLongPress,
}: DataTableProps) {
  const { points } = useActiveSeries();
  const { decimals } = usePreferences();
  const layout = useTableLayout();
  const { rowHeight } = layout;

  return (
    <Card style={[styles.card, { maxHeight: HEADER_HEIGHT + points.length * rowHeight }]}>
      <SidewaysScroll contentWidth={layout.width}>
        <TableHeader layout={layout} />
        <FlatList
          ref={listRef}
          data={points}
          keyExtractor={(point) => String(point.id)}
          getItemLayout={(_points, index) => ({
            index,
            length: rowHeight,
            offset: index * rowHeight,
          })}
          initialNumToRender={16}
          windowSize={5}
          nestedScrollEnabled
          style={styles.list}
          renderItem={({ item: point, index }) => (
            <TableRow
              point={point}
              index={index}
              layout={layout}
              decimals={decimals}
              isChecked={selectedIds?.has(point.id)}
              isHighlighted={point.id === highlightedId}
              isOverlapping={overlappingIds?.has(point.id) ?? false}
              onPress={onRowPress}
              onLongPress={onRowLongPress}
            />
          )}
        />
      </SidewaysScroll>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  list: { flex: 1 },
});
