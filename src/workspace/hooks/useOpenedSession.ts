import { useEffect, useState } from "react";

import { useProjectStore } from "@/projects/hooks/useProjectStore";
import { openSession, releaseSession, type ProjectSession } from "@/projects/session";

export type SessionResult = ProjectSession | "loading" | "missing" | "failed";

/** Keeps a project in memory while the component is mounted, and saves it on unmount. */
export function useOpenedSession(projectId: string): SessionResult {
  const store = useProjectStore();
  const [result, setResult] = useState<SessionResult>(
    () => store.sessions.get(projectId) ?? "loading",
  );
  useEffect(() => {
    const opening = openSession(store, projectId).then(
      (session): SessionResult => session ?? "missing",
      (): SessionResult => "failed",
    );
    void opening.then(setResult);
    return () => {
      void opening.then((session) => {
        if (typeof session === "object") void releaseSession(session);
      });
    };
  }, [store, projectId]);
  return result;
}
