import { router } from "expo-router";

import type { Project } from "@/projects/types";
import type { Option } from "@/ui/SegmentedControl";

export type ProjectView = "image" | "table" | "plot" | "fit";

const VIEW_OPTIONS: readonly Option<ProjectView>[] = [
  { value: "image", label: "Image" },
  { value: "table", label: "Table" },
  { value: "plot", label: "Plot" },
  { value: "fit", label: "Fit" },
];

export function getViewOptions(project: Project): readonly Option<ProjectView>[] {
  return VIEW_OPTIONS.filter((option) => option.value !== "image" || project.image !== null);
}

/** Returns `requestedView` if the project has it, and otherwise the project's first view. */
export function resolveView(project: Project, requestedView: string | undefined): ProjectView {
  const options = getViewOptions(project);
  return (options.find((option) => option.value === requestedView) ?? options[0]).value;
}

/** Switches the view of the project screen, which must be the focused one. */
export function showView(view: ProjectView): void {
  router.setParams({ view });
}

/** Closes the screens above the project screen, and shows `view` there. */
export function returnToView(projectId: string, view: ProjectView): void {
  router.dismissTo({ pathname: "/project/[id]", params: { id: projectId, view } });
}
