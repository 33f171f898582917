import { StyleSheet, View } from "react-native";

import type { CsvFormat, ExportDelimiter } from "@/csv/write/writeCsv";
import { chooseDecimalSeparator, chooseDelimiter } from "@/export/exportFormat";
import type { DecimalSeparator } from "@/numbers/parseDecimal";
import { updatePreferences } from "@/preferences/preferencesStore";
import { usePreferencesStore } from "@/preferences/usePreferences";
import { Card } from "@/ui/Card";
import { SegmentedControl, type Option } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";

const DELIMITER_OPTIONS: Option<ExportDelimiter>[] = [
  { value: ",", label: "Comma" },
  { value: ";", label: "Semicolon" },
  { value: "\t", label: "Tab" },
];

const DECIMAL_SEPARATOR_OPTIONS: Option<DecimalSeparator>[] = [
  { value: ".", label: "Point (1.5)" },
  { value: ",", label: "Comma (1,5)" },
];

export function FormatControls({ format }: { format: CsvFormat }) {
  const store = usePreferencesStore();
  return (
    <Card style={styles.card}>
      <View style={styles.field}>
        <Text aria-hidden variant="callout" color="secondaryText" style={styles.label}>
          Delimiter
        </Text>
        <SegmentedControl
          label="Delimiter"
          options={DELIMITER_OPTIONS}
          value={format.delimiter}
          onChange={(delimiter) =>
            updatePreferences(store, chooseDelimiter(store.state, delimiter))
          }
        />
      </View>
      <View style={styles.field}>
        <Text aria-hidden variant="callout" color="secondaryText" style={styles.label}>
          Decimal separator
        </Text>
        <SegmentedControl
          label="Decimal separator"
          options={DECIMAL_SEPARATOR_OPTIONS}
          value={format.decimalSeparator}
          onChange={(separator) =>
            updatePreferences(store, chooseDecimalSeparator(store.state, separator))
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12 },
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
});
