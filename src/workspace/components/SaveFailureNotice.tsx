import { View, type ViewStyle } from "react-native";
import { useSnapshot } from "valtio";

import { saveAllSessions } from "@/projects/autosave";
import { useProjectStore } from "@/projects/hooks/useProjectStore";
import { Notice } from "@/ui/Notice";
import { useContentPadding } from "@/ui/useContentPadding";

/** Shows for as long as any project has changes that could not be saved. */
export function SaveFailureNotice({ style }: { style?: ViewStyle }) {
  const store = useProjectStore();
  const { hasFailedSave } = useSnapshot(store.state);
  const padding = useContentPadding();
  if (!hasFailedSave) return null;
  return (
    <View style={[padding, { paddingBottom: 8 }, style]}>
      <Notice
        tone="error"
        message="Couldn’t save. Free up some storage; your changes are kept while Unplot stays open."
        action={{ title: "Retry", onPress: () => saveAllSessions(store) }}
      />
    </View>
  );
}
