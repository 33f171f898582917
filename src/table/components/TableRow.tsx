import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatNumber } from "@/numbers/formatNumber";
import type { DataPoint } from "@/projects/types";
import { getCellStyle, rowStyle } from "@/table/components/tableStyles";
import { ROW_PADDING, type TableColumn, type TableLayout } from "@/table/tableLayout";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

interface TableRowProps {
  point: DataPoint;
  index: number;
  layout: TableLayout;
  decimals: number;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  isHighlighted: boolean;
  isOverlapping: boolean;
  onPress: (point: DataPoint) => void;
  onLongPress: (point: DataPoint) => void;
}

function formatCell(point: DataPoint, column: TableColumn, decimals: number): string {
  if (column.field === "label") return point.label;
  const value = column.getValue(point);
  return value === null ? "" : formatNumber(value, decimals);
}

function isNote(column: TableColumn): boolean {
  return column.field === "label" && column.isNote;
}

/** The list creates its elements anew on every render, so only `memo` lets unchanged rows skip it. */
export const TableRow = memo(function TableRow(props: TableRowProps) {
  const { point, index, layout, decimals, isChecked, isHighlighted, isOverlapping } = props;
  const theme = useTheme();
  const cells = layout.columns.map((column) => ({
    column,
    text: formatCell(point, column, decimals),
  }));
  const description = [
    `Row ${index + 1}`,
    ...cells.filter(({ text }) => text).map(({ column, text }) => `${column.title} ${text}`),
    ...(point.isExcluded ? ["excluded from fits"] : []),
    ...(isOverlapping ? ["overlaps another bar"] : []),
  ].join(", ");
  const restingColor = isOverlapping ? theme.warningTint : theme.card;
  const backgroundColor = (isChecked ?? isHighlighted) ? theme.accentTint : restingColor;

  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      aria-label={description}
      onPress={() => props.onPress(point)}
      onLongPress={() => props.onLongPress(point)}
      style={[rowStyle, { height: layout.rowHeight, backgroundColor }]}
    >
      <View style={[styles.divider, { backgroundColor: theme.divider }]} />
      <View style={{ width: layout.indexWidth }}>
        <RowMarker {...props} />
      </View>
      {cells.map(({ column, text }) => (
        <Text
          key={column.field}
          variant={isNote(column) ? "callout" : layout.textVariant}
          color={point.isExcluded || isNote(column) ? "secondaryText" : "text"}
          isTabular={column.field !== "label"}
          numberOfLines={1}
          style={[getCellStyle(column), point.isExcluded && styles.excluded]}
        >
          {text}
        </Text>
      ))}
    </Touchable>
  );
});

function RowMarker({ index, isChecked, isOverlapping }: TableRowProps) {
  if (isChecked !== undefined) {
    return (
      <Icon
        name={isChecked ? "checkCircle" : "circle"}
        color={isChecked ? "accent" : "secondaryText"}
      />
    );
  }
  if (isOverlapping) return <Icon name="warning" size={18} color="warning" />;
  return (
    <Text variant="callout" color="secondaryText" isTabular numberOfLines={1}>
      {index + 1}
    </Text>
  );
}

const styles = StyleSheet.create({
  divider: { position: "absolute", top: 0, left: ROW_PADDING, right: 0, height: 1 },
  excluded: { textDecorationLine: "line-through" },
});
