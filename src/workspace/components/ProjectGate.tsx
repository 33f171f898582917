import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useSnapshot } from "valtio";

import { SessionContext } from "@/projects/hooks/useSession";
import type { ProjectSession } from "@/projects/session";
import { Button } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { useOpenedSession } from "@/workspace/hooks/useOpenedSession";

const UNAVAILABLE_TEXTS = {
  missing: {
    title: "Project not found",
    message: "This project was deleted, here or on another device.",
  },
  failed: {
    title: "Couldn’t open this project",
    message: "Your phone’s storage couldn’t be read. Nothing was changed, so try opening it again.",
  },
};

/** Opens the project of the route's `id`, and renders `children` once `useSession` can return it. */
export function ProjectGate({ children }: { children: ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionLoader key={id} projectId={id}>
      {children}
    </SessionLoader>
  );
}

function SessionLoader({ projectId, children }: { projectId: string; children: ReactNode }) {
  const result = useOpenedSession(projectId);
  if (typeof result === "string") return <UnavailableScreen reason={result} />;
  return <SessionProvider session={result}>{children}</SessionProvider>;
}

function SessionProvider({ session, children }: { session: ProjectSession; children: ReactNode }) {
  const { isDeleted } = useSnapshot(session.state);
  if (isDeleted) return <UnavailableScreen reason="missing" />;
  return <SessionContext value={session}>{children}</SessionContext>;
}

function UnavailableScreen({ reason }: { reason: "loading" | "missing" | "failed" }) {
  return (
    <Screen>
      <ScreenHeader />
      {reason === "loading" ? (
        <LoadingState message="Opening…" />
      ) : (
        <EmptyState icon="error" {...UNAVAILABLE_TEXTS[reason]}>
          <Button title="Back to projects" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      )}
    </Screen>
  );
}
