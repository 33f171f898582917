import { Children, Fragment } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_RADIUS, useTheme } from "@/ui/theme";

export function Card({ style, ...props }: ViewProps) {
  const theme = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: theme.card }, style]} />;
}

export function Divider() {
  const theme = useTheme();
  return <View style={[styles.divider, { backgroundColor: theme.divider }]} />;
}

/** A card with a divider between its children. */
export function ListCard({ children, ...props }: ViewProps) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === "object" && "key" in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderCurve: "continuous", overflow: "hidden" },
  divider: { height: 1, marginLeft: 16 },
});
