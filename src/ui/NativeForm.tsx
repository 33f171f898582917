import { FieldGroup, Host, Text } from "@expo/ui";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { FORM_MODIFIERS } from "@/ui/formModifiers";
import { useTheme } from "@/ui/theme";

export interface FormSection {
  readonly title: string;
  /** Rows from `NativeFormRows`, each with a key. A false entry is left out. */
  readonly rows: readonly (ReactElement | false)[];
  readonly footer?: string;
}

/** On iOS a footer already has this style, and a fixed size would not follow the text size. */
const FOOTER_FONT = Platform.OS === "ios" ? {} : { fontSize: 13, lineHeight: 18 };

/**
 * A grouped form of native controls, which scrolls by itself. Sections are data and not components,
 * because `FieldGroup` recognizes a section, and a section its rows, only as direct children.
 */
export function NativeForm({ sections }: { sections: readonly FormSection[] }) {
  const theme = useTheme();
  return (
    <Host seedColor={theme.accent} ignoreSafeArea="all" style={{ flex: 1 }}>
      <FieldGroup
        modifiers={FORM_MODIFIERS}
        testID="native-form"
        style={{ backgroundColor: theme.background }}
      >
        {sections.map(({ title, rows, footer }) => (
          <FieldGroup.Section key={title} title={title}>
            {rows}
            {footer !== undefined && (
              <FieldGroup.SectionFooter>
                <Text textStyle={{ ...FOOTER_FONT, color: theme.secondaryText }}>{footer}</Text>
              </FieldGroup.SectionFooter>
            )}
          </FieldGroup.Section>
        ))}
      </FieldGroup>
    </Host>
  );
}
