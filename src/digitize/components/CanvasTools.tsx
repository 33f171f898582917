import { router } from "expo-router";
import type { RefObject } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { ZoomControls } from "@/canvas/components/ZoomControls";
import { usePixelCache } from "@/canvas/hooks/usePixelCache";
import type { CanvasCommands } from "@/canvas/types";
import { updatePreferences } from "@/preferences/preferencesStore";
import { usePreferences, usePreferencesStore } from "@/preferences/usePreferences";
import { useProject } from "@/projects/hooks/useSession";
import { Button } from "@/ui/Button";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { Icon, type IconName } from "@/ui/Icon";
import { FloatingIconButton, IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const NUDGES: readonly { icon: IconName; direction: string; deltaX: number; deltaY: number }[] = [
  { icon: "arrowLeft", direction: "left", deltaX: -1, deltaY: 0 },
  { icon: "arrowUp", direction: "up", deltaX: 0, deltaY: -1 },
  { icon: "arrowDown", direction: "down", deltaX: 0, deltaY: 1 },
  { icon: "arrowRight", direction: "right", deltaX: 1, deltaY: 0 },
];

function SnapSwitch() {
  const store = usePreferencesStore();
  const { isSnapEnabled } = usePreferences();
  const { imageId, isLoading } = useSnapshot(usePixelCache().state);
  const { image } = useProject();
  const isPreparing = isSnapEnabled && (isLoading || imageId !== image?.id);
  const theme = useTheme();
  const color = isSnapEnabled ? "accent" : "secondaryText";
  return (
    <FloatingSurface>
      <Touchable
        role="switch"
        aria-label="Snap"
        aria-checked={isSnapEnabled}
        aria-busy={isPreparing}
        onPress={() => updatePreferences(store, { isSnapEnabled: !isSnapEnabled })}
        style={styles.snap}
      >
        {isPreparing ? (
          <ActivityIndicator aria-hidden color={theme.accent} style={styles.spinner} />
        ) : (
          <Icon name="snap" size={18} color={color} />
        )}
        <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1}>
          {isSnapEnabled ? "Snap on" : "Snap off"}
        </Text>
      </Touchable>
    </FloatingSurface>
  );
}

export function CanvasTools({ canvasRef }: { canvasRef: RefObject<CanvasCommands | null> }) {
  const { id } = useProject();
  return (
    <View style={styles.row}>
      <View style={styles.group}>
        <FloatingIconButton
          icon="calibrate"
          label="Recalibrate"
          onPress={() => router.navigate({ pathname: "/project/[id]/calibrate", params: { id } })}
        />
        <SnapSwitch />
      </View>
      <ZoomControls canvasRef={canvasRef} isHorizontal />
    </View>
  );
}

interface NudgeToolsProps {
  /** The deltas are in image pixels. */
  onNudge: (deltaX: number, deltaY: number) => void;
  onDone: () => void;
}

export function NudgeTools({ onNudge, onDone }: NudgeToolsProps) {
  return (
    <View style={styles.row}>
      <FloatingSurface style={styles.arrows}>
        {NUDGES.map(({ icon, direction, deltaX, deltaY }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={`Move one pixel ${direction}`}
            onPress={() => onNudge(deltaX, deltaY)}
            style={styles.arrow}
          />
        ))}
      </FloatingSurface>
      <Button title="Done" variant="floating" isCompact onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: 6, pointerEvents: "box-none" },
  group: { flexDirection: "row", gap: 6 },
  snap: {
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
  spinner: { width: 18, height: 18 },
  arrows: { flex: 1, flexDirection: "row" },
  arrow: { flexGrow: 1 },
});
