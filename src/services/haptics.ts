import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export interface Haptics {
  /** For a point that was placed, moved or deleted. */
  playImpact(): void;
  /** For a snap or a change of selection. */
  playTick(): void;
}

/** Feedback is optional, so a device that cannot play it is not an error. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  playImpact: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Light)),
  playTick: () => ignoreFailure(selectionAsync()),
};
