import { StyleSheet, View } from "react-native";

import { getSortOrder, sortRows } from "@/projects/edits/rowEdits";
import { useActiveSeries, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import { getCellStyle, rowStyle } from "@/table/components/tableStyles";
import type { TableColumn, TableLayout } from "@/table/tableLayout";
import { Icon } from "@/ui/Icon";
import { Text, type TextProps } from "@/ui/Text";
import { MIN_TARGET_SIZE } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export const HEADER_HEIGHT = MIN_TARGET_SIZE;

const SORT_ICONS = { ascending: "arrowUp", descending: "arrowDown", unsorted: "sort" } as const;

export function TableHeader({ layout }: { layout: TableLayout }) {
  return (
    <View style={[rowStyle, { height: HEADER_HEIGHT }]}>
      <HeaderText aria-hidden style={{ width: layout.indexWidth }}>
        #
      </HeaderText>
      {layout.columns.map((column) =>
        column.field === "x" || column.field === "low" ? (
          <SortButton key={column.field} column={column} />
        ) : (
          <HeaderText
            key={column.field}
            color={column.field === "label" ? "secondaryText" : column.color}
            style={getCellStyle(column)}
          >
            {column.title.toUpperCase()}
          </HeaderText>
        ),
      )}
    </View>
  );
}

function SortButton({ column }: { column: TableColumn }) {
  const session = useSession();
  const series = useActiveSeries();
  const order = getSortOrder(series.points) ?? "unsorted";
  const nextOrder = order === "ascending" ? "descending" : "ascending";
  return (
    <Touchable
      aria-label={`Sort by ${column.title}, now ${order}`}
      onPress={() => editContent(session, (content) => sortRows(content, series.id, nextOrder))}
      style={[getCellStyle(column), styles.sortButton]}
    >
      <HeaderText color="xAxis">{column.title.toUpperCase()}</HeaderText>
      <Icon name={SORT_ICONS[order]} size={15} color="xAxis" />
    </Touchable>
  );
}

function HeaderText(props: TextProps) {
  return (
    <Text variant="caption" weight="semibold" color="secondaryText" numberOfLines={1} {...props} />
  );
}

const styles = StyleSheet.create({
  sortButton: {
    height: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
  },
});
