import { useId, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { ROW_PADDING } from "@/table/tableLayout";
import { useTheme } from "@/ui/theme";

const FADE_WIDTH = 44;

interface SidewaysScrollProps {
  contentWidth: number;
  children: ReactNode;
}

/** Fades its right edge while more follows, so that a cut "-123456" is not read as "-123". */
export function SidewaysScroll({ contentWidth, children }: SidewaysScrollProps) {
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasHiddenText = contentWidth - ROW_PADDING > scrollOffset + viewportWidth;
  return (
    <>
      <ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        onMomentumScrollEnd={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
      >
        <View style={[styles.content, { width: contentWidth }]}>{children}</View>
      </ScrollView>
      {hasHiddenText && <EdgeFade />}
    </>
  );
}

function EdgeFade() {
  const { card } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={card} stopOpacity={0} />
            <Stop offset="1" stopColor={card} stopOpacity={0.95} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  fade: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: "none",
  },
});
