import { useState, type ReactNode, type RefObject } from "react";
import { StyleSheet, useWindowDimensions, View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { CanvasInsets } from "@/canvas/types";
import { DoubleTapShield } from "@/ui/DoubleTapShield";
import { FormScrollView } from "@/ui/FormScrollView";
import { Screen } from "@/ui/Screen";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { SCREEN_MARGIN, useTheme } from "@/ui/theme";
import { useBottomInset, useKeyboardHeight } from "@/ui/useBottomInset";

const SIDE_PANEL_WIDTH = 340;
/** Outside the scroll view, so that scrolled content stays clear of the rounded corners. */
const TOP_PADDING = 14;
/** The share of the height under the header, and above the keyboard, that the panel may cover. */
const MAX_PANEL_FRACTION = 0.6;

interface PanelLayoutProps {
  /** A floating `ScreenHeader`. */
  header: ReactNode;
  /** Receives the margins that the header and the panel cover. */
  renderCanvas: (insets: CanvasInsets) => ReactNode;
  /** The panel's content, which scrolls. */
  children: ReactNode;
  /** The panel's row of buttons. It makes way for the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A screen with a canvas and a panel: under the image, or beside it in landscape. */
export function PanelLayout({
  header,
  renderCanvas,
  children,
  footer,
  scrollRef,
}: PanelLayoutProps) {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = useBottomInset();
  const [panelHeight, setPanelHeight] = useState(0);
  const isBeside = width > height;
  const maxHeight = (height - headerHeight - keyboardHeight) * MAX_PANEL_FRACTION + paddingBottom;
  const sideStyle = {
    width: SIDE_PANEL_WIDTH + safeArea.right,
    paddingTop: safeArea.top + TOP_PADDING,
    paddingRight: safeArea.right,
  };
  const bottom = isBeside ? Math.max(keyboardHeight, safeArea.bottom) : panelHeight;

  return (
    <Screen backgroundColor="canvasBackground">
      <View style={styles.row}>
        <View style={styles.canvasArea}>
          {header}
          {renderCanvas({ top: headerHeight, left: safeArea.left, right: 0, bottom })}
        </View>
        <View
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          style={[
            { paddingBottom, backgroundColor: theme.background, boxShadow: theme.floatingShadow },
            isBeside ? sideStyle : [styles.bottomPanel, { maxHeight, borderColor: theme.divider }],
          ]}
        >
          <FormScrollView ref={scrollRef} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer && keyboardHeight === 0 && (
            <View style={styles.footer}>
              {footer}
              <DoubleTapShield />
            </View>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  canvasArea: { flex: 1 },
  bottomPanel: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: TOP_PADDING,
    borderTopWidth: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 10 },
  footer: { flexDirection: "row", paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 10 },
});
