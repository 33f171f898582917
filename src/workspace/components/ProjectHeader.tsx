import { router } from "expo-router";

import { useProject } from "@/projects/hooks/useSession";
import { FloatingIconButton } from "@/ui/IconButton";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { getViewOptions, showView, type ProjectView } from "@/workspace/projectViews";

export function ProjectHeader({ view }: { view: ProjectView }) {
  const project = useProject();
  const openExport = () =>
    router.navigate({ pathname: "/project/[id]/export", params: { id: project.id } });
  return (
    <ScreenHeader
      isFloating
      trailing={<FloatingIconButton icon="share" label="Share" onPress={openExport} />}
    >
      <SegmentedControl
        isFloating
        label="View"
        options={getViewOptions(project)}
        value={view}
        onChange={showView}
        style={{ width: "100%", maxWidth: 360 }}
      />
    </ScreenHeader>
  );
}
