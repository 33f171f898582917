import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme, type ColorToken } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a `ListCard`. It is a control only when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant={subtitle ? "headline" : "body"}
          color={props.disabled ? "disabledText" : titleColor}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="callout" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function IconTile({ icon, isFilled }: { icon: IconName; isFilled?: boolean }) {
  const theme = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: isFilled ? theme.accent : theme.accentTint }]}>
      <Icon name={icon} size={24} color={isFilled ? "onAccent" : "accent"} />
    </View>
  );
}

export function DisclosureIcon() {
  return <Icon name="chevronRight" size={20} color="secondaryText" />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  texts: { flex: 1, paddingVertical: 12, gap: 1 },
  tile: { width: 44, height: 44, borderRadius: 13, alignItems: "center", justifyContent: "center" },
});
