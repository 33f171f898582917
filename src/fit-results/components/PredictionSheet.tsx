import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatStandardError, formatValue, typesetSign } from "@/charts/displayFormat";
import { STALE_DESCRIPTION } from "@/fit-results/staleFits";
import { predictY, solveForX } from "@/fitting/prediction";
import type { FitResult } from "@/fitting/types";
import { formatNumber } from "@/numbers/formatNumber";
import { usePreferences } from "@/preferences/usePreferences";
import { ModalSheet } from "@/ui/ModalSheet";
import { Notice } from "@/ui/Notice";
import { NumberField, useNumberParser } from "@/ui/NumberField";
import { SegmentedControl, type Option } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { useAnnouncement } from "@/ui/useAnnouncement";

type Variable = "x" | "y";

const UNKNOWN_OPTIONS: Option<Variable>[] = [
  { value: "y", label: "Find y" },
  { value: "x", label: "Find x" },
];
const MAX_SOLUTION_COUNT = 6;

interface Solution {
  readonly value: number;
  readonly standardError?: number | null;
  readonly isExtrapolated: boolean;
}

function findSolutions(fit: FitResult, unknown: Variable, input: number): Solution[] {
  if (unknown === "x") return solveForX(fit, input);
  const prediction = predictY(fit, input);
  return prediction ? [prediction] : [];
}

function getRemark(fit: FitResult, unknown: Variable, solutions: readonly Solution[]): string {
  if (solutions.length === 0) {
    return unknown === "y" ? "The curve isn’t defined at this x." : "No x was found for this y.";
  }
  if (fit.curve && solutions.some(({ isExtrapolated }) => isExtrapolated)) {
    const { xMin, xMax } = fit.curve;
    return `Outside the data, which runs from x = ${formatValue(xMin)} to ${formatValue(xMax)}.`;
  }
  return solutions.length > MAX_SOLUTION_COUNT
    ? `These are the first ${MAX_SOLUTION_COUNT} of ${solutions.length} solutions.`
    : "";
}

export interface PredictionProps {
  fit: FitResult;
  hasErrors: boolean;
  isStale: boolean;
}

/** Reads y at a typed x, or x at a typed y, from a converged fit. */
export function PredictionSheet(props: PredictionProps & { onClose: () => void }) {
  const { fit, hasErrors, isStale, onClose } = props;
  const { decimals } = usePreferences();
  const [unknown, setUnknown] = useState<Variable>("y");
  const [texts, setTexts] = useState({ x: "", y: "" });
  const known = unknown === "y" ? "x" : "y";
  const input = useNumberParser()(texts[known]);
  const solutions = input === null ? [] : findSolutions(fit, unknown, input);
  const remark = input === null ? "" : getRemark(fit, unknown, solutions);
  const lines = solutions.slice(0, MAX_SOLUTION_COUNT).map(({ value, standardError = null }) => {
    const error = hasErrors ? formatStandardError(standardError) : "";
    return `${unknown} = ${typesetSign(formatNumber(value, decimals))} ${error}`.trim();
  });
  useAnnouncement([...lines, remark].join(" ").trim());

  return (
    <ModalSheet title="Read from the curve" onClose={onClose}>
      {isStale && <Notice tone="warning" message={`This fit is ${STALE_DESCRIPTION}`} />}
      <SegmentedControl
        label="Value to find"
        options={UNKNOWN_OPTIONS}
        value={unknown}
        onChange={setUnknown}
      />
      <NumberField
        label={`At ${known}`}
        placeholder="Type a value"
        autoFocus
        value={texts[known]}
        onChangeText={(text) => setTexts({ ...texts, [known]: text })}
      />
      <View style={styles.results}>
        {input === null && (
          <Text variant="callout" color="secondaryText">
            {`The curve’s ${unknown} appears here.`}
          </Text>
        )}
        {lines.map((line, index) => (
          <Text key={index} variant="title" isTabular selectable>
            {line}
          </Text>
        ))}
        {hasErrors && solutions[0]?.standardError ? (
          <Text variant="caption" color="secondaryText">
            ± is one standard error of the curve, not of a new measurement.
          </Text>
        ) : null}
        {remark !== "" && (
          <Text variant="callout" color="warning">
            {remark}
          </Text>
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  results: { minHeight: 48, paddingHorizontal: 4, gap: 2 },
});
