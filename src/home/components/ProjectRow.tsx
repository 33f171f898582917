import { router } from "expo-router";
import type { ComponentType } from "react";
import { StyleSheet, View } from "react-native";

import { ProjectThumbnail } from "@/home/components/ProjectThumbnail";
import { formatEditedTime } from "@/home/formatEditedTime";
import { describePointCount, getChartName } from "@/projects/descriptions";
import type { ProjectSummary } from "@/projects/types";
import { Divider } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { CARD_RADIUS, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export type RowBadge = ComponentType<{ summary: ProjectSummary }>;

interface ProjectRowProps {
  summary: ProjectSummary;
  currentTime: number;
  isFirst: boolean;
  isLast: boolean;
  Badge: RowBadge;
  onOpenMenu: (summary: ProjectSummary) => void;
}

export function ProjectRow(props: ProjectRowProps) {
  const { summary, currentTime, isFirst, isLast, Badge, onOpenMenu } = props;
  const { id, name, dataKind, pointCount, updatedAt } = summary;
  const theme = useTheme();
  return (
    <View style={[{ backgroundColor: theme.card }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <Touchable
          onPress={() => router.navigate({ pathname: "/project/[id]", params: { id } })}
          onLongPress={() => onOpenMenu(summary)}
          style={styles.target}
        >
          <ProjectThumbnail summary={summary} />
          <View style={styles.texts}>
            <Text variant="headline" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="callout" color="secondaryText">
              {getChartName(dataKind)} · {describePointCount(pointCount, dataKind)}
            </Text>
            <View style={styles.status}>
              <Text variant="callout" color="secondaryText">
                {formatEditedTime(updatedAt, currentTime)}
              </Text>
              <Badge summary={summary} />
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="more"
          label={`Actions for ${name}`}
          color="secondaryText"
          onPress={() => onOpenMenu(summary)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 6 },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 1 },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
});
