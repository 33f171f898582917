import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

import { ProjectList } from "@/home/components/ProjectList";
import type { RowBadge } from "@/home/components/ProjectRow";
import { Welcome } from "@/home/components/Welcome";
import { useProjectStore } from "@/projects/hooks/useProjectStore";
import { loadProjectList } from "@/projects/projectStore";
import { Button } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { FloatingIconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useContentPadding } from "@/ui/useContentPadding";
import { SaveFailureNotice } from "@/workspace/components/SaveFailureNotice";

interface HomeScreenProps {
  /** Shown under the title. */
  notice: ReactNode;
  /** Shown while there are no projects. */
  importOptions: ReactNode;
  /** Shown in each row, after the edited time. */
  Badge: RowBadge;
}

export function HomeScreen(props: HomeScreenProps) {
  const padding = useContentPadding();
  const paddingTop = useSafeAreaInsets().top + 8;
  return (
    <Screen>
      <View style={[styles.header, padding, { paddingTop }]}>
        <Text role="heading" variant="largeTitle">
          Projects
        </Text>
        <FloatingIconButton
          icon="settings"
          label="Settings"
          onPress={() => router.navigate("/settings")}
        />
      </View>
      <View style={padding}>{props.notice}</View>
      <SaveFailureNotice />
      <HomeContent {...props} />
    </Screen>
  );
}

function HomeContent({ importOptions, Badge }: HomeScreenProps) {
  const store = useProjectStore();
  const { status, summaries } = useSnapshot(store.state);
  if (status === "requiresNewerApp") {
    return (
      <EmptyState
        icon="refresh"
        title="Update Unplot"
        message="Your projects were saved by a newer version. They are safe, and will open once you update the app."
      />
    );
  }
  if (status === "failed") {
    return (
      <EmptyState
        icon="error"
        title="Couldn’t open your projects"
        message="Your phone’s storage couldn’t be read. Nothing was changed. Free up some space and try again."
      >
        <Button title="Try again" onPress={() => loadProjectList(store)} />
      </EmptyState>
    );
  }
  if (summaries.length > 0) return <ProjectList summaries={summaries} Badge={Badge} />;
  if (status === "loading") return <LoadingState message="Opening your projects…" />;
  return <Welcome>{importOptions}</Welcome>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingBottom: 12,
  },
});
