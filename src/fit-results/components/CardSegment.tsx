import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/ui/Card";
import { CARD_RADIUS, useTheme } from "@/ui/theme";

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const theme = useTheme();
  return (
    <View style={[{ backgroundColor: theme.card }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
