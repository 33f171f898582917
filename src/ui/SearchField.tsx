import { StyleSheet, TextInput, View } from "react-native";

import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { textInputStyles } from "@/ui/TextField";
import { MIN_TARGET_SIZE, useTheme } from "@/ui/theme";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps) {
  const theme = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: theme.inputBackground }]}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={theme.secondaryText}
        selectionColor={theme.accent}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        style={[textInputStyles.input, { color: theme.text }]}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: MIN_TARGET_SIZE / 2,
    paddingLeft: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
});
