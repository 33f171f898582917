import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { useBottomInset } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";

/** On a shorter screen the illustration would push the import buttons out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

const ILLUSTRATION_POINTS = [
  [61, 113],
  [87, 103],
  [108, 79],
  [133, 53],
];

/** The empty state of the project list. `children` are the import buttons. */
export function Welcome({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  const padding = useContentPadding();
  const paddingBottom = useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, padding, { paddingBottom }]}>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <Illustration />}
      <Text role="heading" variant="title" isCentered>
        No projects yet
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        Turn a picture of a chart into numbers, then find the curve that fits.
      </Text>
      {children}
    </ScrollView>
  );
}

function Illustration() {
  const { card, divider, accent, text, seriesColors } = useTheme();
  return (
    <Svg aria-hidden width={212} height={152} style={styles.illustration}>
      <Rect x={16} width={180} height={152} rx={20} fill={card} />
      <Path d="M42 24v102h132" fill="none" stroke={divider} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M54 114C104 112 106 44 160 44"
        fill="none"
        stroke={accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      {ILLUSTRATION_POINTS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={6} fill={seriesColors[0]} stroke={card} strokeWidth={2} />
      ))}
      <Circle cx={177} cy={42} r={31} fill={card} stroke={text} strokeWidth={3} />
      <Path
        d="M177 18v13m0 22v13m-24-24h13m22 0h13"
        stroke={text}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle cx={177} cy={42} r={7} fill={seriesColors[0]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 6 },
  illustration: { alignSelf: "center", marginBottom: 20 },
  message: { alignSelf: "center", maxWidth: 320, marginBottom: 18 },
});
