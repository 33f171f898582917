import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import type { DigitizeMode } from "@/digitize/modes";
import { useProject } from "@/projects/hooks/useSession";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { BUTTON_HEIGHT, type ColorToken, MIN_TARGET_SIZE, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { UndoRedoControls } from "@/workspace/components/UndoRedoControls";

const MODES: readonly { mode: DigitizeMode; title: string; icon: IconName }[] = [
  { mode: "add", title: "Add", icon: "addCircle" },
  { mode: "move", title: "Move", icon: "move" },
  { mode: "delete", title: "Delete", icon: "erase" },
];

function ToolLabel({ title, icon, color }: { title: string; icon: IconName; color: ColorToken }) {
  return (
    <>
      <Icon name={icon} size={20} color={color} />
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {title}
      </Text>
    </>
  );
}

interface ModeToolbarProps {
  mode: DigitizeMode;
  onModeChange: (mode: DigitizeMode) => void;
}

export function ModeToolbar({ mode: selectedMode, onModeChange }: ModeToolbarProps) {
  const theme = useTheme();
  const { id } = useProject();
  return (
    <View style={styles.toolbar}>
      <UndoRedoControls />
      <FloatingSurface role="tablist" aria-label="Mode" style={styles.modes}>
        {MODES.map(({ mode, title, icon }) => {
          const isSelected = mode === selectedMode;
          return (
            <Touchable
              key={mode}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onModeChange(mode)}
              style={[
                styles.tool,
                styles.mode,
                isSelected && { backgroundColor: theme.accentTint },
              ]}
            >
              <ToolLabel
                title={title}
                icon={icon}
                color={isSelected ? "accent" : "secondaryText"}
              />
            </Touchable>
          );
        })}
      </FloatingSurface>
      <Touchable
        onPress={() => router.navigate({ pathname: "/project/[id]/detect", params: { id } })}
        style={[
          styles.tool,
          styles.detect,
          { backgroundColor: theme.accent, boxShadow: theme.floatingShadow },
        ]}
      >
        <ToolLabel title="Detect" icon="detect" color="onAccent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: BUTTON_HEIGHT, flexDirection: "row", gap: 6 },
  modes: { flexGrow: 5, flexDirection: "row", padding: 2 },
  tool: { alignItems: "center", justifyContent: "center", borderRadius: BUTTON_HEIGHT / 2 },
  mode: { flexGrow: 1, width: MIN_TARGET_SIZE },
  detect: { flexGrow: 2, width: 48 },
  title: { fontSize: 12, lineHeight: 15 },
});
