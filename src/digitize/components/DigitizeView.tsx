import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { CanvasCommands, CanvasCursor } from "@/canvas/types";
import { BarLabelButton } from "@/digitize/components/BarLabelButton";
import { CanvasTools, NudgeTools } from "@/digitize/components/CanvasTools";
import { DigitizeCanvas } from "@/digitize/components/DigitizeCanvas";
import { DigitizeNotice } from "@/digitize/components/DigitizeNotice";
import { ModeToolbar } from "@/digitize/components/ModeToolbar";
import { READOUT_HEIGHT, ReadoutCard } from "@/digitize/components/ReadoutCard";
import { SlicesButton } from "@/digitize/components/SlicesButton";
import { useControlsLayout } from "@/digitize/hooks/useControlsLayout";
import { useDigitizer } from "@/digitize/hooks/useDigitizer";
import { MODE_INSTRUCTIONS, SECOND_CORNER_INSTRUCTION } from "@/digitize/modes";
import { type PendingEdit, previewEdit, readPendingEdit } from "@/digitize/preview";
import { readHandle } from "@/digitize/readings";
import { usePreferences } from "@/preferences/usePreferences";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import type { ProjectImage } from "@/projects/types";
import { Chip } from "@/ui/Chip";
import { BUTTON_HEIGHT, MIN_TARGET_SIZE } from "@/ui/theme";
import { SeriesPicker } from "@/workspace/components/SeriesPicker";

const CONTROL_GAP = 8;
const BOTTOM_CONTROLS_HEIGHT = MIN_TARGET_SIZE + CONTROL_GAP + BUTTON_HEIGHT;

/** The Image view of a calibrated project. */
export function DigitizeView() {
  const { image } = useProject();
  return image && <ImageDigitizer image={image} />;
}

function ImageDigitizer({ image }: { image: ProjectImage }) {
  const { content } = useProject();
  const series = useActiveSeries();
  const { decimals } = usePreferences();
  const digitizer = useDigitizer(image);
  const canvasRef = useRef<CanvasCommands>(null);
  const [cursor, setCursor] = useState<CanvasCursor | null>(null);
  const { column, canvasInsets } = useControlsLayout(READOUT_HEIGHT, BOTTOM_CONTROLS_HEIGHT);

  const { mode, selection, firstCorner } = digitizer;
  const pendingEdit: PendingEdit | null = cursor && {
    cursor,
    draggedHandle: digitizer.draggableHandles[cursor.handleIndex ?? -1],
    isAdding: mode === "add",
    firstCorner,
  };
  const previewContent = pendingEdit ? previewEdit(content, series, pendingEdit) : content;
  const selectionReadings =
    selection && !firstCorner ? readHandle(content, selection, decimals) : [];
  const readings = pendingEdit
    ? readPendingEdit(previewContent, series, pendingEdit, decimals)
    : selectionReadings;
  const instruction = firstCorner
    ? SECOND_CORNER_INSTRUCTION
    : MODE_INSTRUCTIONS[content.dataKind][mode];

  return (
    <View style={styles.view}>
      <DigitizeCanvas
        ref={canvasRef}
        image={image}
        content={previewContent}
        digitizer={digitizer}
        insets={canvasInsets}
        onCursorChange={setCursor}
      />
      <View style={[styles.column, column]}>
        <ReadoutCard readings={readings} instruction={instruction}>
          {content.dataKind === "categories" && selection && <BarLabelButton bar={selection} />}
          {content.dataKind === "slices" && <SlicesButton />}
          {firstCorner ? (
            <Chip title="Cancel" onPress={digitizer.cancelCorner} />
          ) : (
            <SeriesPicker isCompact />
          )}
        </ReadoutCard>
        <View style={styles.bottomControls}>
          <DigitizeNotice />
          {mode === "move" && selection ? (
            <NudgeTools onNudge={digitizer.nudgeSelection} onDone={digitizer.clearSelection} />
          ) : (
            <CanvasTools canvasRef={canvasRef} />
          )}
          <ModeToolbar mode={mode} onModeChange={digitizer.changeMode} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  column: { position: "absolute", justifyContent: "space-between", pointerEvents: "box-none" },
  bottomControls: { gap: CONTROL_GAP, pointerEvents: "box-none" },
});
