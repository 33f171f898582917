import { StyleSheet, View } from "react-native";

import { formatEstimate, formatStandardError } from "@/charts/displayFormat";
import { Formula } from "@/fit-results/components/Formula";
import type { Estimate } from "@/fitting/types";
import { getTypesetSymbol } from "@/fitting/typeset";
import { Text } from "@/ui/Text";

interface EstimateRowProps {
  label: string;
  /** The parameter's symbol in the model's formula. */
  symbol?: string;
  estimate: Estimate;
  hasError: boolean;
  minDigitCount?: number;
}

/** A fitted or derived value with its standard error, which is blank if it cannot be estimated. */
export function EstimateRow(props: EstimateRowProps) {
  const { label, symbol, estimate, hasError, minDigitCount } = props;
  const value = formatEstimate(estimate, minDigitCount);
  const error = hasError ? formatStandardError(estimate.standardError) : "";
  return (
    <View
      accessible
      aria-label={`${label}${symbol ? ` ${symbol}` : ""}: ${value} ${error}`.trim()}
      style={styles.row}
    >
      <View style={styles.name}>
        {symbol && (
          <View style={styles.symbol}>
            <Formula math={getTypesetSymbol(symbol)} fontSize={17} />
          </View>
        )}
        <Text variant="callout" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.values}>
        <Text variant="headline" isTabular selectable>
          {value}
        </Text>
        {error !== "" && (
          <Text variant="callout" color="secondaryText" isTabular selectable style={styles.error}>
            {error}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    paddingHorizontal: 16,
    paddingVertical: 11,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
  },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 104,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  symbol: { minWidth: 24 },
  label: { flexShrink: 1 },
  error: { minWidth: 80 },
  values: {
    marginLeft: "auto",
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "baseline",
    columnGap: 10,
  },
});
