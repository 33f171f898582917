import { useEffect, useRef, useState } from "react";
import { StyleSheet, View, type FlatList } from "react-native";

import { getNextPointId } from "@/projects/content";
import { findOverlappingBarIds, getShareWarning } from "@/projects/dataWarnings";
import { addRow, updateRow, type RowChanges } from "@/projects/edits/rowEdits";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import type { DataPoint } from "@/projects/types";
import { DataTable } from "@/table/components/DataTable";
import { RowEditor } from "@/table/components/RowEditor";
import { TableToolbar } from "@/table/components/TableToolbar";
import { useRowActions } from "@/table/hooks/useRowActions";
import { useRowSelection } from "@/table/hooks/useRowSelection";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { useShowToast } from "@/ui/Toast";
import { useBottomInset } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";
import { useIsShortWindow } from "@/ui/useIsShortWindow";
import { ProjectTitle } from "@/workspace/components/ProjectTitle";
import { SeriesPicker } from "@/workspace/components/SeriesPicker";

const CHANGED_ROW_MESSAGE = "This row was deleted or changed meanwhile, so your edit wasn’t saved.";

export function TableView() {
  // Point ids are unique only within a series, so the selection must not outlive it.
  return <SeriesTable key={useActiveSeries().id} />;
}

function SeriesTable() {
  const session = useSession();
  const { content, image } = useProject();
  const { id: seriesId, points } = useActiveSeries();
  const selection = useRowSelection(points);
  const { deletePoints } = useRowActions();
  const [editor, setEditor] = useState<{ point: DataPoint | null; title: string } | null>(null);
  const [highlight, setHighlight] = useState<{ id: number; isNew: boolean } | null>(null);
  const listRef = useRef<FlatList<DataPoint>>(null);
  const insets = { paddingTop: useHeaderHeight(), paddingBottom: useBottomInset() };
  const padding = useContentPadding();
  const isShortWindow = useIsShortWindow();
  const showToast = useShowToast();

  const overlappingIds = content.dataKind === "bins" ? findOverlappingBarIds(points) : null;
  const shareWarning = content.dataKind === "slices" ? getShareWarning(points) : null;

  useEffect(() => {
    if (!highlight?.isNew) return;
    // The list takes its new height in the next frame.
    const frame = requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [highlight]);

  function startAdding() {
    setEditor({ point: null, title: "New row" });
  }

  function startEditing(point: DataPoint) {
    setEditor({ point, title: `Row ${(points.indexOf(point) + 1).toLocaleString("en-US")}` });
    setHighlight({ id: point.id, isNew: false });
  }

  function saveRow(point: DataPoint | null, changes: RowChanges) {
    // A sync can replace the project while the editor is open, and give the id to another point.
    if (
      point &&
      !points.some(({ id, x, y }) => id === point.id && x === point.x && y === point.y)
    ) {
      return showToast(CHANGED_ROW_MESSAGE);
    }
    if (!point) setHighlight({ id: getNextPointId(points), isNew: true });
    editContent(session, (current) =>
      point ? updateRow(current, seriesId, point.id, changes) : addRow(current, seriesId, changes),
    );
  }

  const toolbar = <TableToolbar selection={selection} onAdd={startAdding} />;
  return (
    <View style={[styles.container, insets, padding]}>
      <ProjectTitle
        subtitle={
          selection.ids ? `${selection.points.length.toLocaleString("en-US")} selected` : undefined
        }
        trailing={
          <>
            <SeriesPicker backgroundColor="card" />
            {isShortWindow && toolbar}
          </>
        }
      />
      {shareWarning && <Notice tone="warning" message={shareWarning} />}
      {overlappingIds && overlappingIds.size > 0 && (
        <Notice
          tone="warning"
          message={`${overlappingIds.size} bars overlap. Check their edges.`}
        />
      )}
      <View style={styles.table}>
        {points.length > 0 ? (
          <DataTable
            listRef={listRef}
            selectedIds={selection.ids}
            overlappingIds={overlappingIds}
            highlightedId={highlight?.id ?? null}
            onRowPress={selection.ids ? selection.toggle : startEditing}
            onRowLongPress={selection.toggle}
          />
        ) : (
          <EmptyState
            icon="table"
            title="No rows yet"
            message={
              image
                ? "Mark the chart in the Image view, or type the values here."
                : "Type the values of the first row."
            }
          >
            <Button title="Add a row" icon="add" variant="secondary" onPress={startAdding} />
          </EmptyState>
        )}
      </View>
      {!isShortWindow && toolbar}
      {editor && (
        <RowEditor
          {...editor}
          onSave={(changes) => saveRow(editor.point, changes)}
          onDelete={(point) => deletePoints([point])}
          onClose={() => setEditor(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 8 },
  table: { flex: 1, marginBottom: 4 },
});
