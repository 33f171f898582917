import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ColumnRole } from "@/csv/types";
import { Chip } from "@/ui/Chip";
import { Text } from "@/ui/Text";
import { useTheme, type ColorToken } from "@/ui/theme";

const ROLE_COLORS: Record<ColumnRole, ColorToken> = {
  X: "xAxis",
  "Bin low": "xAxis",
  "Bin high": "xAxis",
  Y: "yAxis",
  Value: "yAxis",
  Label: "text",
  Series: "text",
  Ignore: "secondaryText",
};

const CELL_HEIGHT = 44;
const MAX_TEXT_WIDTH = 240;
/** No more fits in a cell, and laying out a megabyte of text would block the screen. */
const MAX_TEXT_LENGTH = 80;

interface PreviewColumnProps {
  name: string;
  role: ColumnRole;
  cells: readonly string[];
  invalidRowIndexes: readonly number[];
  isNumeric: boolean;
  onRolePress: () => void;
}

function shortenText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, " ");
}

export function PreviewColumn({
  name,
  role,
  cells,
  invalidRowIndexes,
  isNumeric,
  onRolePress,
}: PreviewColumnProps) {
  const theme = useTheme();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const alignment = { alignItems: isNumeric ? "flex-end" : "flex-start" } as const;
  const cellStyle = [styles.cell, alignment, { borderTopColor: theme.divider }];
  const textStyle = { maxWidth: MAX_TEXT_WIDTH * fontScale };
  const color = role === "Ignore" ? "secondaryText" : "text";
  return (
    <View style={styles.column}>
      <View style={[styles.roleCell, alignment]}>
        <Chip
          title={role}
          aria-label={`Role of ${name}: ${role}`}
          color={ROLE_COLORS[role]}
          hasMenu
          onPress={onRolePress}
        />
      </View>
      <View style={cellStyle}>
        <Text
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={textStyle}
        >
          {shortenText(name)}
        </Text>
      </View>
      {cells.map((cell, rowIndex) => (
        <View key={rowIndex} style={cellStyle}>
          {invalidRowIndexes.includes(rowIndex) ? (
            <Text
              aria-label={`${shortenText(cell) || "Empty"}, not a number`}
              weight="semibold"
              color="error"
              numberOfLines={1}
              maxFontSizeMultiplier={1.6}
              style={[textStyle, styles.invalidText, { backgroundColor: theme.errorTint }]}
            >
              {shortenText(cell) || "empty"}
            </Text>
          ) : (
            <Text
              isTabular={isNumeric}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.6}
              style={textStyle}
            >
              {shortenText(cell)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  roleCell: { height: 56, paddingHorizontal: 12, justifyContent: "center" },
  cell: { height: CELL_HEIGHT, borderTopWidth: 1, paddingHorizontal: 16, justifyContent: "center" },
  invalidText: {
    borderRadius: 8,
    overflow: "hidden",
    paddingHorizontal: 8,
    paddingVertical: 2,
    marginHorizontal: -8,
  },
});
