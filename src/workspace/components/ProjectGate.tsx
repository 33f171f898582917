import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useEffect, useState, type ReactNode } from "react";
import { useSnapshot } from "valtio";

import { SessionContext } from "@/projects/hooks/useSession";
import type { ProjectSession } from "@/projects/session";
import { Button } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { useOpenedSession, type SessionResult } from "@/workspace/hooks/useOpenedSession";

const SPINNER_DELAY_MS = 400;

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
  // The screen's content mounts in a background render, so the tap that opens it is answered first.
  const result = useDeferredValue<SessionResult>(useOpenedSession(projectId), "loading");
  if (result === "loading") return <LoadingScreen />;
  if (typeof result === "string") return <UnavailableScreen reason={result} />;
  return <SessionProvider session={result}>{children}</SessionProvider>;
}

function SessionProvider({ session, children }: { session: ProjectSession; children: ReactNode }) {
  const { isDeleted } = useSnapshot(session.state);
  if (isDeleted) return <UnavailableScreen reason="missing" />;
  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Stays blank at first, because most projects open too quickly for a spinner to be more than a flash. */
function LoadingScreen() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Screen>
      {isSlow && <ScreenHeader />}
      {isSlow && <LoadingState message="Opening…" />}
    </Screen>
  );
}

function UnavailableScreen({ reason }: { reason: keyof typeof UNAVAILABLE_TEXTS }) {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState icon="error" {...UNAVAILABLE_TEXTS[reason]}>
        <Button title="Back to projects" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
