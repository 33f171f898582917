import { Platform } from "react-native";

/** The duration of a modal's closing animation on iOS. */
const DISMISSAL_DURATION_MS = 550;

/**
 * On iOS a picker returns its result while it is still closing. UIKit can drop a request to close
 * the sheet under it meanwhile, which would leave that sheet over the next screen.
 */
export async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}
