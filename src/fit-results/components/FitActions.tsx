import { StyleSheet, View } from "react-native";

import { openCurveExport } from "@/fit-results/navigation";
import { setFitShown } from "@/projects/fits/savedFits";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";
import { Button } from "@/ui/Button";
import { returnToView } from "@/workspace/projectViews";

export function ShowOnGraphButton({ savedFit }: { savedFit: SavedFit }) {
  const session = useSession();
  const { id: projectId } = useProject();

  function showOnGraph() {
    setFitShown(session, savedFit, true);
    returnToView(projectId, "plot");
  }

  return <Button title="Show on graph" onPress={showOnGraph} />;
}

interface FitActionsProps {
  /** A converged fit. */
  savedFit: SavedFit;
  canRefit: boolean;
  isFitting: boolean;
  onRefit: () => unknown;
}

export function FitActions({ savedFit, canRefit, isFitting, onRefit }: FitActionsProps) {
  const { id: projectId } = useProject();
  return (
    <View style={styles.actions}>
      <Button
        title="Refit"
        variant="secondary"
        disabled={!canRefit}
        isBusy={isFitting}
        onPress={onRefit}
      />
      <Button
        title="Export curve CSV"
        variant="secondary"
        onPress={() => openCurveExport(projectId, savedFit.seriesId, savedFit.result.modelId)}
        style={styles.export}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 8 },
  export: { flex: 1 },
});
