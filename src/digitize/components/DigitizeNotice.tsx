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

interface DigitizeNoticeProps {
  hasFirstCorner: boolean;
  onCancelCorner: () => void;
}

/** Shows the most urgent one of the next step, a warning and the first-use hint. */
export function DigitizeNotice({ hasFirstCorner, onCancelCorner }: DigitizeNoticeProps) {
  const preferencesStore = usePreferencesStore();
  const { hasDismissedHoldHint } = usePreferences();
  const warning = getWarning(useProject().content.dataKind, useActiveSeries());
  const dismissHint = () => updatePreferences(preferencesStore, { hasDismissedHoldHint: true });

  if (hasFirstCorner) {
    const action = { title: "Cancel", onPress: onCancelCorner };
    return <Notice tone="info" icon="touch" message="Now tap its other corner." action={action} />;
  }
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
