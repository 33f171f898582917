import { StyleSheet, View } from "react-native";

import { openCurveExport } from "@/fit-results/navigation";
import { useProject } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";
import { Button } from "@/ui/Button";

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
