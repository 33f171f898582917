import { router } from "expo-router";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ProjectMenu } from "@/home/components/ProjectMenu";
import { ProjectRow, type RowBadge } from "@/home/components/ProjectRow";
import { useCurrentTime } from "@/home/hooks/useCurrentTime";
import { searchProjects } from "@/home/searchProjects";
import type { ProjectSummary } from "@/projects/types";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { SearchField } from "@/ui/SearchField";
import { BUTTON_HEIGHT, useTheme } from "@/ui/theme";
import { useBottomInset } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";

interface ProjectListProps {
  summaries: readonly ProjectSummary[];
  Badge: RowBadge;
}

export function ProjectList({ summaries, Badge }: ProjectListProps) {
  const theme = useTheme();
  const padding = useContentPadding();
  const bottomInset = useBottomInset();
  const currentTime = useCurrentTime();
  const [query, setQuery] = useState("");
  const [menuSummary, setMenuSummary] = useState<ProjectSummary | null>(null);
  const matches = searchProjects(summaries, query);
  return (
    <>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ProjectRow
            summary={item}
            currentTime={currentTime}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            Badge={Badge}
            onOpenMenu={setMenuSummary}
          />
        )}
        ListHeaderComponent={
          <SearchField placeholder="Search" value={query} onChangeText={setQuery} />
        }
        ListHeaderComponentStyle={styles.search}
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try another word from its name." />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[padding, { paddingBottom: bottomInset + BUTTON_HEIGHT + 16 }]}
      />
      <View style={[styles.footer, padding, { bottom: bottomInset }]}>
        <Button
          title="New project"
          icon="add"
          onPress={() => router.navigate("/new-project")}
          style={{ boxShadow: theme.floatingShadow }}
        />
      </View>
      {menuSummary && <ProjectMenu summary={menuSummary} onClose={() => setMenuSummary(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: 12 },
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
});
