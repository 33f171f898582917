import { Host, Switch } from "@expo/ui";
import { View } from "react-native";

import { ListRow } from "@/ui/ListRow";
import { useTheme } from "@/ui/theme";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the native switch shows its state. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const theme = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: "none" }}>
          <Host matchContents seedColor={theme.accent} ignoreSafeArea="all">
            <Switch value={value} onValueChange={onChange} />
          </Host>
        </View>
      }
    />
  );
}
