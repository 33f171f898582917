import type { StyleProp, ViewStyle } from "react-native";
import { useSnapshot } from "valtio";

import { signIn } from "@/sync/accountActions";
import { useSync } from "@/sync/hooks/useSync";
import { isRetried } from "@/sync/syncController";
import { describeFailure, describeProblems, describeSignInFailure } from "@/sync/syncMessages";
import { Notice } from "@/ui/Notice";

interface SyncNoticeProps {
  /** Shows only what stops all syncing until the user acts. */
  isBlockingOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says what is wrong with sync and what to do, and shows nothing if all is well. */
export function SyncNotice({ isBlockingOnly, style }: SyncNoticeProps) {
  const controller = useSync();
  const { signInFailure, failure, problems } = useSnapshot(controller.state);
  const isBlocked = failure !== null && !isRetried(failure);
  if (isBlockingOnly && !isBlocked) return null;

  const action =
    failure?.kind === "signInRequired"
      ? { title: "Sign in", onPress: () => signIn(controller) }
      : undefined;
  if (signInFailure) {
    const message = describeSignInFailure(signInFailure);
    return <Notice tone="error" message={message} action={action} style={style} />;
  }
  if (failure) {
    return (
      <Notice
        tone={isBlocked ? "error" : "warning"}
        icon={isBlocked ? "cloudError" : "cloudOff"}
        message={describeFailure(failure)}
        action={action}
        style={style}
      />
    );
  }
  if (problems.length === 0) return null;
  return <Notice tone="warning" message={describeProblems(problems)} style={style} />;
}
