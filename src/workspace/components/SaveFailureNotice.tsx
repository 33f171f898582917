import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { saveAllSessions } from "@/projects/autosave";
import { useProjectStore } from "@/projects/hooks/useProjectStore";
import { Notice } from "@/ui/Notice";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { useContentPadding } from "@/ui/useContentPadding";

/** Floats under the header for as long as any project has changes that could not be saved. */
export function SaveFailureNotice() {
  const store = useProjectStore();
  const { hasFailedSave } = useSnapshot(store.state);
  const top = useHeaderHeight();
  const padding = useContentPadding();
  if (!hasFailedSave) return null;
  return (
    <View style={[styles.container, padding, { top }]}>
      <Notice
        tone="error"
        message="Couldn’t save. Free up some storage; your changes are kept while Unplot stays open."
        action={{ title: "Retry", onPress: () => saveAllSessions(store) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0, zIndex: 2, pointerEvents: "box-none" },
});
