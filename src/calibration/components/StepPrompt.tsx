import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";

interface StepPromptProps {
  text: string;
  /** True while automatic calibration runs; the user need not wait for it. */
  isReadingImage?: boolean;
}

export function StepPrompt({ text, isReadingImage }: StepPromptProps) {
  const theme = useTheme();
  const fullText = isReadingImage ? `Reading the chart… Or start now. ${text}` : text;
  useAnnouncement(fullText);
  return (
    <View style={styles.prompt}>
      {isReadingImage && <ActivityIndicator aria-hidden color={theme.accent} />}
      <Text
        variant="callout"
        weight="medium"
        isCentered={!isReadingImage}
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {fullText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the image does not shift when the text changes.
  prompt: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
  },
  text: { flexShrink: 1 },
});
