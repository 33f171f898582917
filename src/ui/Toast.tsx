import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { proxy, useSnapshot } from "valtio";

import { createRequiredContext } from "@/services/createRequiredContext";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useBottomInset } from "@/ui/useBottomInset";

const MIN_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 40;
/** Clears the two rows of controls at the bottom of the Image view. */
const BOTTOM_OFFSET = 120;

export interface ToastStore {
  message: string | null;
}

export function createToastStore(): ToastStore {
  return proxy({ message: null });
}

function setToastMessage(store: ToastStore, message: string | null): void {
  store.message = message;
}

export const [ToastStoreContext, useToastStore] =
  createRequiredContext<ToastStore>("ToastStoreContext");

/** Returns a function that shows and announces a brief message. */
export function useShowToast(): (message: string) => void {
  const store = useToastStore();
  return (message) => setToastMessage(store, message);
}

/** Each screen has its own, because a native sheet would cover one at the root. */
export function Toast() {
  const theme = useTheme();
  const store = useToastStore();
  const { message } = useSnapshot(store);
  const visibleMessage = useIsFocused() ? message : null;
  const bottom = useBottomInset() + BOTTOM_OFFSET;
  useAnnouncement(visibleMessage);
  useEffect(() => {
    if (!visibleMessage) return;
    const durationMs = MIN_DURATION_MS + visibleMessage.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToastMessage(store, null), durationMs);
    return () => clearTimeout(timer);
  }, [store, visibleMessage]);

  if (!visibleMessage) return null;
  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.toast, { backgroundColor: theme.text }]}>
        <Text variant="callout" weight="medium" color="background" isCentered>
          {visibleMessage}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 24,
    right: 24,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: { borderRadius: 22, paddingHorizontal: 18, paddingVertical: 12, maxWidth: 420 },
});
