import { StyleSheet, View } from "react-native";

import { openCurveExport } from "@/fit-results/navigation";
import { setFitShown } from "@/projects/fits/savedFits";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";
import { Button } from "@/ui/Button";
import { returnToView } from "@/workspace/projectViews";

interface FitActionsProps {
  /** A converged fit. */
  savedFit: SavedFit;
  canRefit: boolean;
  onRefit: () => unknown;
}

export function FitActions({ savedFit, canRefit, onRefit }: FitActionsProps) {
  const session = useSession();
  const { id: projectId } = useProject();

  function showOnGraph() {
    setFitShown(session, savedFit, true);
    returnToView(projectId, "plot");
  }

  return (
    <View style={styles.actions}>
      <Button title="Show on graph" onPress={showOnGraph} style={styles.main} />
      <Button title="Refit" variant="secondary" disabled={!canRefit} onPress={onRefit} />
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
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  main: { width: "100%" },
  export: { flex: 1 },
});
