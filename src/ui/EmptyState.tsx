import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent with the reason why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const theme = useTheme();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={[styles.iconCircle, { backgroundColor: theme.accentTint }]}>
        <Icon name={icon} size={34} color="accent" />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

export function LoadingState({ message }: { message: string }) {
  const theme = useTheme();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={theme.accent} />
      <Text variant="callout" color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 24, gap: 8 },
  iconCircle: {
    width: 72,
    height: 72,
    borderRadius: 36,
    marginBottom: 8,
    alignItems: "center",
    justifyContent: "center",
  },
  message: { maxWidth: 360 },
  actions: { width: "100%", maxWidth: 320, marginTop: 12, gap: 8 },
});
