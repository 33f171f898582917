import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { isFittableKind } from "@/projects/fits/fitSelection";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import { useRowActions } from "@/table/hooks/useRowActions";
import type { RowSelection } from "@/table/hooks/useRowSelection";
import { Button } from "@/ui/Button";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { IconButton } from "@/ui/IconButton";
import { BUTTON_HEIGHT } from "@/ui/theme";
import { usePaneWidth } from "@/ui/useContentPadding";
import { UndoRedoControls } from "@/workspace/components/UndoRedoControls";

interface TableToolbarProps {
  selection: RowSelection;
  onAdd: () => void;
}

export function TableToolbar({ selection, onAdd }: TableToolbarProps) {
  const { points } = useActiveSeries();
  const { copyPoints } = useRowActions();
  const isEmpty = points.length === 0;
  // The image beside the table has its own Undo and Redo, for the same history.
  const isBesideImage = usePaneWidth() < useWindowDimensions().width;
  if (selection.ids) return <SelectionToolbar selection={selection} />;
  return (
    <View style={styles.toolbar}>
      <View>{!isBesideImage && <UndoRedoControls />}</View>
      <Capsule>
        <CapsuleButton
          icon="select"
          label="Select rows"
          disabled={isEmpty}
          onPress={() => selection.select([])}
        />
        <CapsuleButton
          icon="copy"
          label="Copy table"
          disabled={isEmpty}
          onPress={() => copyPoints(points)}
        />
        <CapsuleButton icon="add" label="Add row" onPress={onAdd} />
      </Capsule>
    </View>
  );
}

function SelectionToolbar({ selection }: { selection: RowSelection }) {
  const { dataKind } = useProject().content;
  const allPoints = useActiveSeries().points;
  const { copyPoints, deletePoints, setPointsExcluded } = useRowActions();
  const { points } = selection;
  const isEmpty = points.length === 0;
  const areAllSelected = points.length === allPoints.length;
  const areAllExcluded = !isEmpty && points.every((point) => point.isExcluded);

  function toggleExclusion() {
    setPointsExcluded(points, !areAllExcluded);
    selection.close();
  }

  function deleteSelection() {
    deletePoints(points);
    selection.close();
  }

  return (
    <View style={styles.toolbar}>
      <Capsule>
        <CapsuleButton icon="close" label="Stop selecting" onPress={selection.close} />
        <Button
          title={areAllSelected ? "None" : "All"}
          aria-label={areAllSelected ? "Select none" : "Select all"}
          variant="plain"
          isCompact
          onPress={() => selection.select(areAllSelected ? [] : allPoints)}
        />
      </Capsule>
      <Capsule>
        <CapsuleButton
          icon="copy"
          label="Copy selected rows"
          disabled={isEmpty}
          onPress={() => copyPoints(points)}
        />
        {isFittableKind(dataKind) && (
          <CapsuleButton
            icon={areAllExcluded ? "visible" : "hidden"}
            label={areAllExcluded ? "Include in fits" : "Exclude from fits"}
            disabled={isEmpty}
            onPress={toggleExclusion}
          />
        )}
        <CapsuleButton
          icon="delete"
          label="Delete selected rows"
          color="error"
          disabled={isEmpty}
          onPress={deleteSelection}
        />
      </Capsule>
    </View>
  );
}

function Capsule({ children }: { children: ReactNode }) {
  return <FloatingSurface style={styles.capsule}>{children}</FloatingSurface>;
}

function CapsuleButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  capsule: { flexDirection: "row", alignItems: "center", paddingHorizontal: 2 },
  button: { height: BUTTON_HEIGHT },
});
