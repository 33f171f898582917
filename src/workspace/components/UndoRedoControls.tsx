import { useSnapshot } from "valtio";

import { useSession } from "@/projects/hooks/useSession";
import { redoEdit, undoEdit } from "@/projects/sessionActions";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { IconButton } from "@/ui/IconButton";
import { BUTTON_HEIGHT } from "@/ui/theme";

const buttonStyle = { height: BUTTON_HEIGHT };

export function UndoRedoControls() {
  const session = useSession();
  const { canUndo, canRedo } = useSnapshot(session.state, { sync: true });
  return (
    <FloatingSurface style={{ flexDirection: "row", paddingHorizontal: 2 }}>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => undoEdit(session)}
        style={buttonStyle}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => redoEdit(session)}
        style={buttonStyle}
      />
    </FloatingSurface>
  );
}
