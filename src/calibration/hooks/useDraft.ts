import { useEffect, useState } from "react";
import { z } from "zod";

import { useProject } from "@/projects/hooks/useSession";
import { useServices } from "@/services/useServices";

/** Holds the draft of the project whose first calibration was edited last. */
const STORAGE_KEY = "calibrationDraft";

interface DraftState<Draft> {
  readonly draft: Draft;
  /** False until the user changes the draft; filling it from the image does not count. */
  readonly isEdited: boolean;
}

/**
 * The draft of the Calibration screen. Before the first calibration it is also stored, so that it
 * survives leaving the screen and the end of the app.
 */
export function useDraft<Draft>(schema: z.ZodType<Draft>, createDraft: () => Draft) {
  const { keyValueStorage } = useServices();
  const { id: projectId, content } = useProject();
  const isStored = content.calibration === null;
  const [state, setState] = useState<DraftState<Draft>>(() => ({
    draft: createDraft(),
    isEdited: false,
  }));

  useEffect(() => {
    if (!isStored) return;
    const storedSchema = z.object({ projectId: z.literal(projectId), draft: schema });
    keyValueStorage
      .getItem(STORAGE_KEY)
      .then((json) => {
        const { draft } = storedSchema.parse(JSON.parse(json ?? "null"));
        setState((current) => (current.isEdited ? current : { draft, isEdited: true }));
      })
      // The stored draft is absent or belongs to another project.
      .catch(() => undefined);
  }, [keyValueStorage, schema, projectId, isStored]);

  useEffect(() => {
    if (!isStored || !state.isEdited) return;
    const json = JSON.stringify({ projectId, draft: state.draft });
    keyValueStorage.setItem(STORAGE_KEY, json).catch(() => undefined);
  }, [keyValueStorage, projectId, isStored, state]);

  return {
    ...state,
    editDraft: (edit: (draft: Draft) => Draft) =>
      setState(({ draft }) => ({ draft: edit(draft), isEdited: true })),
    /** Applies a detection. `fill` must leave what the user placed or typed as it is. */
    fillDraft: (fill: (draft: Draft, isEdited: boolean) => Draft) =>
      setState(({ draft, isEdited }) => ({ draft: fill(draft, isEdited), isEdited })),
  };
}
