import { StyleSheet, View } from "react-native";

import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, useTheme } from "@/ui/theme";

interface SheetTitleProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetTitle({ title, subtitle, onClose }: SheetTitleProps) {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="callout" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        label="Close"
        onPress={onClose}
        style={{ borderRadius: MIN_TARGET_SIZE / 2, backgroundColor: theme.inputBackground }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 20,
    paddingRight: 16,
    paddingTop: 18,
    paddingBottom: 12,
  },
  texts: { flex: 1 },
});
