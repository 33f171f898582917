import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FloatingSurface } from "@/ui/FloatingSurface";
import { FloatingIconButton } from "@/ui/IconButton";
import { navigateBack } from "@/ui/navigation";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, TOOLBAR_FONT_SCALE } from "@/ui/theme";
import { useContentPadding } from "@/ui/useContentPadding";

const VERTICAL_PADDING = 8;

/** Returns the distance from the top of the screen to the content under a `ScreenHeader`. */
export function useHeaderHeight(): number {
  return useSafeAreaInsets().top + MIN_TARGET_SIZE + 2 * VERTICAL_PADDING;
}

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  trailing?: ReactNode;
  onBack?: () => void;
  /** Floats over the content, which then keeps `useHeaderHeight()` clear by itself. */
  isFloating?: boolean;
}

export function ScreenHeader({
  title,
  children,
  trailing,
  onBack = navigateBack,
  isFloating,
}: ScreenHeaderProps) {
  const height = useHeaderHeight();
  const padding = useContentPadding(Infinity);
  const TitleContainer = isFloating ? FloatingSurface : View;
  return (
    <View style={[styles.header, padding, { height }, isFloating && styles.floating]}>
      <FloatingIconButton icon="back" label="Back" onPress={onBack} />
      <View style={styles.center}>
        {children ??
          (title && (
            <TitleContainer style={styles.title}>
              <Text
                role="heading"
                variant="headline"
                numberOfLines={1}
                maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
              >
                {title}
              </Text>
            </TitleContainer>
          ))}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-end",
    paddingBottom: VERTICAL_PADDING,
    gap: 8,
    pointerEvents: "box-none",
  },
  floating: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  center: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  title: {
    height: MIN_TARGET_SIZE,
    maxWidth: "100%",
    paddingHorizontal: 18,
    justifyContent: "center",
  },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
