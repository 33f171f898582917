import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, useTheme, type ColorToken } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useAnnouncement } from "@/ui/useAnnouncement";

const TONES = {
  info: { icon: "info", color: "accent", background: "accentTint" },
  warning: { icon: "warning", color: "warning", background: "warningTint" },
  error: { icon: "error", color: "error", background: "errorTint" },
} satisfies Record<string, { icon: IconName; color: ColorToken; background: ColorToken }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: { title: string; onPress: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** An inline message. A screen reader announces warnings and errors. */
export function Notice({ tone, message, icon, action, style }: NoticeProps) {
  const theme = useTheme();
  const { color, background } = TONES[tone];
  useAnnouncement(tone === "info" ? null : message);
  return (
    <View style={[styles.notice, { backgroundColor: theme[background] }, style]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
      <Text
        variant="callout"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="callout" weight="bold" color={color} maxFontSizeMultiplier={1.5}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: 16,
    paddingHorizontal: 14,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
  },
  // An action that leaves the message less than this width moves under it.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 12 },
  action: {
    marginLeft: "auto",
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
