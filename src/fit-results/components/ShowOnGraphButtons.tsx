import { StyleSheet, View } from "react-native";

import { setFitShown } from "@/projects/fits/savedFits";
import { useFitStaleness } from "@/projects/fits/useFitStaleness";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";
import { Button } from "@/ui/Button";
import { returnToView } from "@/workspace/projectViews";

/** Shows the curve of `savedFit`, or also the current curves of its model for the other series. */
export function ShowOnGraphButtons({ savedFit }: { savedFit: SavedFit }) {
  const session = useSession();
  const { id: projectId, fits } = useProject();
  const isStale = useFitStaleness();
  const otherFits = fits.filter(
    (fit) =>
      fit.result.modelId === savedFit.result.modelId &&
      fit.seriesId !== savedFit.seriesId &&
      fit.result.status === "converged" &&
      !isStale(fit),
  );

  function showFits(shownFits: readonly SavedFit[]) {
    for (const fit of shownFits) setFitShown(session, fit, true);
    returnToView(projectId, "plot");
  }

  return (
    <View style={styles.row}>
      {otherFits.length > 0 && (
        <Button
          title={otherFits.length === 1 ? "Show both" : `Show all ${otherFits.length + 1}`}
          aria-label={`Show the curves of ${otherFits.length + 1} series on the graph`}
          variant="secondary"
          onPress={() => showFits([savedFit, ...otherFits])}
          style={styles.secondary}
        />
      )}
      <Button title="Show on graph" onPress={() => showFits([savedFit])} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  secondary: { maxWidth: "45%", paddingHorizontal: 16 },
  primary: { flex: 1, paddingHorizontal: 8 },
});
