import { StyleSheet } from "react-native";

import { EstimateRow } from "@/fit-results/components/EstimateRow";
import { SectionTitle } from "@/fit-results/components/SectionTitle";
import { findParameterDigitCount, MAX_PARAMETER_DIGITS } from "@/fit-results/parameterDigits";
import { getModel } from "@/fitting/catalog";
import { getStoredCurve } from "@/fitting/curve";
import { computeDerivedQuantities } from "@/fitting/derivedQuantities";
import type { FitResult } from "@/fitting/types";
import { ListCard } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

function describeErrors({ standardErrors, rmse }: FitResult): string {
  if (standardErrors.some(Boolean)) return "± is one standard error.";
  return rmse === 0
    ? "An exact fit has no standard errors."
    : "There are no standard errors, because the data doesn’t determine every parameter. Try a simpler model.";
}

/** The parameters of a converged fit, and the values that are derived from them. */
export function FitEstimates({ fit, hasErrors }: { fit: FitResult; hasErrors: boolean }) {
  const digitCount = findParameterDigitCount(fit);
  const derivedQuantities = computeDerivedQuantities(fit);
  // The knots of a spline are quantiles of x, and its formula cannot be evaluated without them.
  const { knots, origin } = getStoredCurve(fit);
  return (
    <>
      {digitCount === null && (
        <Notice
          tone="warning"
          message={`Typed into the formula, these values don’t give this curve, even with ${MAX_PARAMETER_DIGITS} digits. Use Copy formula or Export curve CSV instead.`}
        />
      )}
      <ListCard>
        {getModel(fit.modelId).parameters.map(({ symbol, meaning }, index) => (
          <EstimateRow
            key={symbol}
            label={meaning}
            symbol={symbol}
            estimate={{ value: fit.parameters[index], standardError: fit.standardErrors[index] }}
            hasError={hasErrors}
            minDigitCount={digitCount ?? undefined}
          />
        ))}
        {knots.map((knot, index) => (
          <EstimateRow
            key={index}
            label={`Knot ${index + 1}`}
            estimate={{ value: knot + origin, standardError: null }}
            hasError={false}
            minDigitCount={digitCount ?? undefined}
          />
        ))}
      </ListCard>
      {hasErrors && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {describeErrors(fit)}
        </Text>
      )}
      {derivedQuantities.length > 0 && (
        <>
          <SectionTitle>Derived values</SectionTitle>
          <ListCard>
            {derivedQuantities.map(({ label, ...estimate }) => (
              <EstimateRow key={label} label={label} estimate={estimate} hasError={hasErrors} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: 16, marginTop: -6 } });
