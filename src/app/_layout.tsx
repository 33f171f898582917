import { Stack } from "expo-router";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { AppFrame } from "@/ui/AppFrame";

export { RecoveryScreen as ErrorBoundary } from "@/crash-log/components/RecoveryScreen";

/** A link to any screen has the project list behind it. */
export const unstable_settings = { anchor: "index" };

function createSheetOptions(sheetAllowedDetents: number[]) {
  return {
    presentation: "formSheet",
    sheetAllowedDetents,
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
  } as const;
}

const HALF_SHEET = createSheetOptions([0.6, 1]);
const FULL_SHEET = createSheetOptions([1]);
/** The Compose form has no nested scrolling, so an Android sheet would take its downward drags. */
const SETTINGS_SHEET =
  Platform.OS === "android" ? ({ presentation: "modal" } as const) : FULL_SHEET;
/** Swipe-back covers the whole screen from iOS 26, where it would compete with a pan. */
const CANVAS_SCREEN = { gestureEnabled: false };

export default function RootLayout() {
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="new-project" options={HALF_SHEET} />
        <Stack.Screen name="settings" options={SETTINGS_SHEET} />
        <Stack.Screen name="about/privacy" options={FULL_SHEET} />
        <Stack.Screen name="about/licences" options={FULL_SHEET} />
        <Stack.Screen name="import/review" options={CANVAS_SCREEN} />
        <Stack.Screen name="import/chart-type" options={HALF_SHEET} />
        <Stack.Screen name="project/[id]/index" options={CANVAS_SCREEN} />
        <Stack.Screen name="project/[id]/calibrate" options={CANVAS_SCREEN} />
        <Stack.Screen name="project/[id]/detect" options={CANVAS_SCREEN} />
        <Stack.Screen name="project/[id]/export" options={FULL_SHEET} />
        <Stack.Screen name="project/[id]/fit/[modelId]" options={FULL_SHEET} />
      </Stack>
    </AppFrame>
  );
}
