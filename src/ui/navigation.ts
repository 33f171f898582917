import { router } from "expo-router";

/** Goes back, or to the project list from a screen that a link opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
