import { Redirect, useLocalSearchParams } from "expo-router";
import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useProject } from "@/projects/hooks/useSession";
import { Screen } from "@/ui/Screen";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { useTheme } from "@/ui/theme";
import { PaneWidthContext } from "@/ui/useContentPadding";
import { ProjectHeader } from "@/workspace/components/ProjectHeader";
import { SaveFailureNotice } from "@/workspace/components/SaveFailureNotice";
import { resolveView, type ProjectView } from "@/workspace/projectViews";

/** From this window size, that of a tablet, the table sits beside the image. */
const MIN_SPLIT_WIDTH = 760;
const MIN_SPLIT_HEIGHT = 600;
const TABLE_PANE_WIDTH = 380;

export function ProjectScreen({ views }: { views: Record<ProjectView, ReactNode> }) {
  const theme = useTheme();
  const project = useProject();
  const selectedView = resolveView(project, useLocalSearchParams<{ view?: string }>().view);
  // The header shows the selection at once, and the view follows in a background render.
  const view = useDeferredValue(selectedView);
  const { width, height } = useWindowDimensions();
  const headerHeight = useHeaderHeight();
  const isSplit = view === "image" && width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;

  if (project.image && !project.content.calibration) {
    return <Redirect href={{ pathname: "/project/[id]/calibrate", params: { id: project.id } }} />;
  }
  return (
    <Screen backgroundColor={view === "image" ? "canvasBackground" : "background"}>
      <ProjectHeader view={selectedView} />
      {/* Every view keeps the header's height clear, so the notice takes that gap's lower end. */}
      <SaveFailureNotice style={{ top: headerHeight, zIndex: 1 }} />
      <View style={styles.panes}>
        <PaneWidthContext value={isSplit ? width - TABLE_PANE_WIDTH : width}>
          <View key={view} style={styles.mainPane}>
            {views[view]}
          </View>
        </PaneWidthContext>
        {isSplit && (
          <PaneWidthContext value={TABLE_PANE_WIDTH}>
            <View style={{ width: TABLE_PANE_WIDTH, backgroundColor: theme.background }}>
              {views.table}
            </View>
          </PaneWidthContext>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  mainPane: { flex: 1, overflow: "hidden" },
});
