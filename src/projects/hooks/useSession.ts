import { useSnapshot } from "valtio";

import type { ProjectSession } from "@/projects/session";
import { getActiveSeries } from "@/projects/sessionActions";
import type { Project, Series } from "@/projects/types";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [SessionContext, useSession] = createRequiredContext<ProjectSession>("SessionContext");

/** Returns the open project, and renders again when it changes. */
export function useProject(): Project {
  const { project } = useSnapshot(useSession().state, { sync: true });
  return project as Project;
}

export function useActiveSeries(): Series {
  const { activeSeriesId } = useSnapshot(useSession().state, { sync: true });
  return getActiveSeries(useProject().content, activeSeriesId);
}
