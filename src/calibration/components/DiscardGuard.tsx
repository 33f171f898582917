import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";

import { useProject } from "@/projects/hooks/useSession";
import { ConfirmForm } from "@/ui/ConfirmForm";
import { ModalSheet } from "@/ui/ModalSheet";

/** Asks before leaving a changed recalibration. The draft of a first calibration is kept anyway. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const isRecalibration = useProject().content.calibration !== null;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && isRecalibration, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  const closeSheet = () => setBlockedAction(null);
  return (
    <ModalSheet title="Discard your changes?" onClose={closeSheet}>
      <ConfirmForm
        message="The chart keeps the calibration that it had before."
        confirmTitle="Discard changes"
        onConfirm={() => {
          closeSheet();
          navigation.dispatch(blockedAction);
        }}
        onCancel={closeSheet}
      />
    </ModalSheet>
  );
}
