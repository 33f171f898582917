import { StyleSheet, View } from "react-native";

import type { ProjectSummary } from "@/projects/types";
import { useProjectSyncState } from "@/sync/hooks/useSync";
import { PROJECT_STATE_LABELS } from "@/sync/syncMessages";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const APPEARANCES = {
  pending: { icon: "cloudUpload", color: "accent", text: null },
  synced: { icon: "cloudDone", color: "secondaryText", text: null },
  conflict: { icon: "warning", color: "warning", text: "Conflict" },
  failed: { icon: "cloudError", color: "error", text: "Not synced" },
} as const;

/** Shows nothing while sync is off. */
export function SyncBadge({ summary }: { summary: ProjectSummary }) {
  const syncState = useProjectSyncState(summary);
  if (syncState === "local") return null;
  const { icon, color, text } = APPEARANCES[syncState];
  return (
    <View accessible role="img" aria-label={PROJECT_STATE_LABELS[syncState]} style={styles.badge}>
      <Icon name={icon} size={17} color={color} />
      {text && (
        <Text variant="callout" weight="medium" color={color} numberOfLines={1}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 4 },
});
