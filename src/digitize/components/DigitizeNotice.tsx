import { updatePreferences } from "@/preferences/preferencesStore";
import { usePreferences, usePreferencesStore } from "@/preferences/usePreferences";
import { findOverlappingBarIds, getShareWarning } from "@/projects/dataWarnings";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import type { DataKind, Series } from "@/projects/types";
import { Notice } from "@/ui/Notice";

function getWarning(dataKind: DataKind, { points }: Series): string | null {
  if (dataKind === "slices") return getShareWarning(points);
  const overlapCount = dataKind === "bins" ? findOverlappingBarIds(points).size : 0;
  return overlapCount > 0 ? `${overlapCount} bars overlap. Move a corner or delete a bar.` : null;
}

/** Shows a warning about the data, or else the first-use hint. */
export function DigitizeNotice() {
  const preferencesStore = usePreferencesStore();
  const { hasDismissedHoldHint } = usePreferences();
  const warning = getWarning(useProject().content.dataKind, useActiveSeries());
  const dismissHint = () => updatePreferences(preferencesStore, { hasDismissedHoldHint: true });

  if (warning) return <Notice tone="warning" message={warning} />;
  if (hasDismissedHoldHint) return null;
  return (
    <Notice
      tone="info"
      icon="touch"
      message="Touch and hold to magnify, then slide to aim."
      action={{ title: "Got it", onPress: dismissHint }}
    />
  );
}
