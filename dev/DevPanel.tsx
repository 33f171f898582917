import { useState } from "react";
import { Button, Pressable, ScrollView, StyleSheet, Switch, Text, View } from "react-native";
import { useSnapshot } from "valtio";

import { FORCED_STATE_LABELS, type DevControls, type ForcedState } from "./devControls";

function setForcedState(controls: DevControls, state: ForcedState, isForced: boolean): void {
  controls.forcedStates[state] = isForced;
}

/** A tab on the left edge of the screen that opens the forced states and events. */
export function DevPanel({ controls }: { controls: DevControls }) {
  const [isOpen, setIsOpen] = useState(false);
  const forcedStates = useSnapshot(controls.forcedStates);
  return (
    <View style={styles.container}>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          {(Object.keys(FORCED_STATE_LABELS) as ForcedState[]).map((state) => (
            <View key={state} style={styles.row}>
              <Text style={styles.text}>{FORCED_STATE_LABELS[state]}</Text>
              <Switch
                aria-label={FORCED_STATE_LABELS[state]}
                value={forcedStates[state] ?? false}
                onValueChange={(isForced) => setForcedState(controls, state, isForced)}
              />
            </View>
          ))}
          {Object.entries(controls.actions).map(([label, runAction]) => (
            <Button key={label} title={label} onPress={() => runAction()} />
          ))}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.text}>{isOpen ? "‹" : "›"}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    top: "20%",
    maxHeight: "60%",
    flexDirection: "row",
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
  panel: { width: 270, maxHeight: "100%", backgroundColor: "#272A34" },
  panelContent: { padding: 12, gap: 12 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  text: { color: "#FFFFFF" },
  tab: {
    paddingVertical: 14,
    paddingHorizontal: 4,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: "#272A3499",
  },
});
