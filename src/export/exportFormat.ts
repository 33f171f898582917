import type { CsvFormat, ExportDelimiter } from "@/csv/write/writeCsv";
import type { DecimalSeparator } from "@/numbers/parseDecimal";
import type { Preferences } from "@/preferences/preferencesStore";

type FormatPreferences = Pick<Preferences, "exportDelimiter" | "exportDecimalSeparator">;

/** A decimal comma rules out the comma as the delimiter. */
export function chooseDecimalSeparator(
  current: FormatPreferences,
  separator: DecimalSeparator,
): FormatPreferences {
  const exportDelimiter = current.exportDelimiter === separator ? ";" : current.exportDelimiter;
  return { exportDelimiter, exportDecimalSeparator: separator };
}

/** A comma as the delimiter rules out the decimal comma. */
export function chooseDelimiter(
  current: FormatPreferences,
  delimiter: ExportDelimiter,
): FormatPreferences {
  const exportDecimalSeparator = delimiter === "," ? "." : current.exportDecimalSeparator;
  return { exportDelimiter: delimiter, exportDecimalSeparator };
}

/** The two stored characters are validated one by one, so a conflict is resolved here too. */
export function getCsvFormat(preferences: Preferences): CsvFormat {
  const { exportDecimalSeparator } = chooseDelimiter(preferences, preferences.exportDelimiter);
  return {
    delimiter: preferences.exportDelimiter,
    decimalSeparator: exportDecimalSeparator,
    decimals: preferences.decimals,
  };
}
