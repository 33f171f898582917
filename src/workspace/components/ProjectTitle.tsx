import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { describePointCount } from "@/projects/descriptions";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { Text } from "@/ui/Text";

const SAVE_STATUS_TEXTS = { saved: "Saved", pending: "Saving…", failed: "Not saved" };

interface ProjectTitleProps {
  /** Replaces the active series' point count and the save status. */
  subtitle?: string;
  trailing?: ReactNode;
}

export function ProjectTitle({ subtitle, trailing }: ProjectTitleProps) {
  const { name, content } = useProject();
  const { saveStatus } = useSnapshot(useSession().state);
  const pointCountText = describePointCount(useActiveSeries().points.length, content.dataKind);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Text variant="callout" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subtitle ?? `${pointCountText} · ${SAVE_STATUS_TEXTS[saveStatus]}`}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 4, paddingVertical: 4 },
  texts: { flex: 1 },
});
