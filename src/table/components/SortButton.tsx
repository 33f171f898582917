import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { reorderRows } from "@/projects/edits/rowEdits";
import { useActiveSeries, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import { getCellStyle, HEADER_HEIGHT } from "@/table/components/tableStyles";
import { getSortOrder, sortPoints } from "@/table/sortPoints";
import type { TableColumn } from "@/table/tableLayout";
import { runTask } from "@/tasks/runTask";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const SORT_ICONS = { ascending: "arrowUp", descending: "arrowDown", unsorted: "sort" } as const;
/** Fewer rows are sorted within a frame or two, and a spinner would only flicker. */
const MIN_SLOW_ROW_COUNT = 5000;

export function SortButton({ column, children }: { column: TableColumn; children: ReactNode }) {
  const theme = useTheme();
  const session = useSession();
  const { id: seriesId, points } = useActiveSeries();
  const [isBusy, setIsBusy] = useState(false);
  const order = getSortOrder(points) ?? "unsorted";

  async function sortRows() {
    setIsBusy(points.length >= MIN_SLOW_ROW_COUNT);
    const nextOrder = order === "ascending" ? "descending" : "ascending";
    const sortedPoints = await runTask(sortPoints(points, nextOrder));
    editContent(session, (content) => reorderRows(content, seriesId, points, sortedPoints));
    setIsBusy(false);
  }

  return (
    <Touchable
      aria-label={`Sort by ${column.title}, now ${order}`}
      aria-busy={isBusy}
      onPress={sortRows}
      style={[getCellStyle(column), styles.button]}
    >
      {children}
      {isBusy ? (
        <ActivityIndicator color={theme.xAxis} />
      ) : (
        <Icon name={SORT_ICONS[order]} size={15} color="xAxis" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
  },
});
