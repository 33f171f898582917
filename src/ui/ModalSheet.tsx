import { useDeferredValue, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DoubleTapShield } from "@/ui/DoubleTapShield";
import { FormScrollView } from "@/ui/FormScrollView";
import { SheetTitle } from "@/ui/SheetTitle";
import { SCREEN_MARGIN, useTheme } from "@/ui/theme";
import { useBottomInset } from "@/ui/useBottomInset";

interface ModalSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A menu or short form over the current screen, shown while it is mounted. iOS cannot present one
 * modal while another closes, so a flow of several steps keeps one sheet and changes its children.
 */
export function ModalSheet({ title, subtitle, onClose, children }: ModalSheetProps) {
  const theme = useTheme();
  const paddingTop = useSafeAreaInsets().top + 8;
  const paddingBottom = useBottomInset();
  // The scrim answers the tap at once, and the sheet follows in a background render.
  const isSheetMounted = useDeferredValue(true, false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <View style={[styles.container, { paddingTop, backgroundColor: theme.scrim }]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {isSheetMounted && (
          <Animated.View
            entering={FadeInDown.duration(180)}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { paddingBottom, backgroundColor: theme.background, borderColor: theme.divider },
            ]}
          >
            <SheetTitle title={title} subtitle={subtitle} onClose={onClose} />
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          </Animated.View>
        )}
        <DoubleTapShield />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 520,
    borderTopWidth: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 12 },
});
