import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, useState } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

import { handleCrash, shareCrashLog } from "@/crash-log/crashLog";
import { useCrashLog } from "@/crash-log/hooks/useCrashLog";
import { AppFrame } from "@/ui/AppFrame";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { useTheme } from "@/ui/theme";

const SAVE_MESSAGES = {
  saving: "Unplot is saving your work.",
  saved: "Your work is saved. Carry on from your projects.",
  failed: "Your latest changes aren’t saved yet. Free up some space, and keep Unplot open.",
};

/** Replaces the root layout after a render error. It logs the error and saves open projects. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const theme = useTheme();
  const log = useCrashLog();
  const { reportCount } = useSnapshot(log.state);
  const { hasFailedSave } = useSnapshot(log.projects.state);
  const [isSaving, setIsSaving] = useState(true);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  useEffect(() => {
    void handleCrash(log, error, "render").then(() => setIsSaving(false));
  }, [log, error]);

  function shareLog() {
    setHasShareFailed(false);
    return shareCrashLog(log).catch(() => setHasShareFailed(true));
  }

  const saveOutcome = hasFailedSave ? "failed" : "saved";
  return (
    <AppFrame>
      <SafeAreaView style={{ flex: 1, backgroundColor: theme.background }}>
        <EmptyState
          icon="warning"
          title="Something went wrong"
          message={SAVE_MESSAGES[isSaving ? "saving" : saveOutcome]}
        >
          <Button title="Back to projects" onPress={retry} />
          {reportCount > 0 && (
            <Button title="Share crash log" variant="secondary" icon="share" onPress={shareLog} />
          )}
          {hasShareFailed && <Notice tone="error" message="The log couldn’t be shared." />}
        </EmptyState>
      </SafeAreaView>
    </AppFrame>
  );
}
