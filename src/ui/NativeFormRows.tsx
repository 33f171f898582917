/** The rows of a `NativeForm`. Each has its title as its test id. */
import { Button, Column, ListItem, Picker, Row, Spacer, Switch, Text } from "@expo/ui";
import { Platform, useWindowDimensions } from "react-native";

import { DISABLED_ROW_MODIFIERS } from "@/ui/formModifiers";
import type { Option } from "@/ui/SegmentedControl";
import { useTheme, type ColorToken } from "@/ui/theme";

interface FormSwitchProps {
  title: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function FormSwitch({ title, value, isDisabled, onChange }: FormSwitchProps) {
  return (
    <Switch
      testID={title}
      label={title}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
    />
  );
}

/** From this text size, a value beside its title would break in the middle of a word or number. */
const STACKED_FONT_SCALE = 1.35;

export function FormValue({ title, value }: { title: string; value: string }) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const label = <Text textStyle={{ color: theme.text }}>{title}</Text>;
  if (fontScale >= STACKED_FONT_SCALE) {
    return (
      <Column testID={title}>
        {label}
        <Text textStyle={{ color: theme.secondaryText }}>{value}</Text>
      </Column>
    );
  }
  return (
    <Row testID={title} alignment="center" spacing={8}>
      {label}
      <Spacer flexible />
      <Text textStyle={{ color: theme.secondaryText, textAlign: "right" }}>{value}</Text>
    </Row>
  );
}

interface FormButtonProps {
  title: string;
  color?: ColorToken;
  isDisabled?: boolean;
  onPress: () => void;
}

export function FormButton({ title, color = "accent", isDisabled, onPress }: FormButtonProps) {
  const theme = useTheme();
  const label = (
    <Text textStyle={{ color: theme[isDisabled ? "disabledText" : color] }}>{title}</Text>
  );
  // A SwiftUI text button responds on its text only, whereas a list item responds on the whole row.
  if (Platform.OS === "ios") {
    return (
      <ListItem
        testID={title}
        modifiers={isDisabled ? DISABLED_ROW_MODIFIERS : []}
        onPress={onPress}
      >
        {label}
      </ListItem>
    );
  }
  return (
    <Button testID={title} variant="text" disabled={isDisabled} onPress={onPress}>
      <Row>
        {label}
        <Spacer flexible />
      </Row>
    </Button>
  );
}

interface FormPickerProps {
  title: string;
  options: readonly Option<number>[];
  value: number;
  onChange: (value: number) => void;
}

export function FormPicker({ title, options, value, onChange }: FormPickerProps) {
  const theme = useTheme();
  const label = <Text textStyle={{ color: theme.text }}>{title}</Text>;
  const picker = (
    <Picker testID={title} selectedValue={value} onValueChange={onChange}>
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
  // Android's picker is a text field at least 280 dp wide, which leaves no room beside it.
  if (Platform.OS === "android") {
    return (
      <Column spacing={8}>
        {label}
        {picker}
      </Column>
    );
  }
  return (
    <Row alignment="center" spacing={8}>
      {label}
      <Spacer flexible />
      {picker}
    </Row>
  );
}
