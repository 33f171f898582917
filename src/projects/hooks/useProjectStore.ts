import type { ProjectStore } from "@/projects/projectStore";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [ProjectStoreContext, useProjectStore] =
  createRequiredContext<ProjectStore>("ProjectStoreContext");
