import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { FormScrollView } from "@/ui/FormScrollView";
import { navigateBack } from "@/ui/navigation";
import { Screen } from "@/ui/Screen";
import { SheetTitle } from "@/ui/SheetTitle";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/ui/theme";
import { useBottomInset } from "@/ui/useBottomInset";

interface SheetScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays under the content, for the main action. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. */
  isScrollable?: boolean;
}

/** The root of a route that is presented as a form sheet. */
export function SheetScreen(props: SheetScreenProps) {
  // The content mounts in a background render, so the sheet starts to open at once.
  const isLayoutMounted = useDeferredValue(true, false);
  // A provider of its own measures the insets of the sheet instead of those of the window.
  return (
    <SafeAreaProvider>
      <Screen>{isLayoutMounted && <SheetLayout {...props} />}</Screen>
    </SafeAreaProvider>
  );
}

function SheetLayout({ title, subtitle, children, footer, isScrollable = true }: SheetScreenProps) {
  const paddingBottom = useBottomInset();
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.safeArea}>
      <View style={[styles.column, { paddingBottom }]}>
        <SheetTitle title={title} subtitle={subtitle} onClose={navigateBack} />
        {isScrollable ? (
          <FormScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8, gap: 12 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, gap: 8 },
});
