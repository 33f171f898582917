import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { measureExtent } from "@/charts/axis";
import { formatResidual, formatValue } from "@/charts/displayFormat";
import { CopyFormulaCard } from "@/fit-results/components/CopyFormulaCard";
import { FitChart } from "@/fit-results/components/FitChart";
import { FitEstimates } from "@/fit-results/components/FitEstimates";
import { FormulaHeading } from "@/fit-results/components/FormulaHeading";
import { PredictionRow } from "@/fit-results/components/PredictionRow";
import { SectionTitle } from "@/fit-results/components/SectionTitle";
import { StatTiles } from "@/fit-results/components/StatTiles";
import { computeResiduals } from "@/fitting/curve";
import { computeLargestDeviation } from "@/fitting/deviation";
import type { FitData, FitResult } from "@/fitting/types";
import { getFitPoints } from "@/projects/fits/fitDataCache";
import type { FitListEntry } from "@/projects/fits/fitList";
import { cropToFitRange } from "@/projects/fits/fitSelection";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

const CHART_HEIGHT = 170;

function describeDeviation(fit: FitResult, data: FitData): string {
  const { x, deviation } = computeLargestDeviation(fit, data);
  return `Largest deviation: ${formatResidual(Math.abs(deviation), fit.weighting)}, at x = ${formatValue(x)}.`;
}

function describeChart(fit: FitResult, residuals: Float64Array | null, hasBand: boolean): string {
  const sentences = hasBand ? ["The shaded band is the curve’s 95% confidence interval."] : [];
  if (residuals && fit.rmse !== 0) {
    const { min, max } = measureExtent([residuals]);
    sentences.push(`Residuals reach ${formatResidual(Math.max(-min, max), fit.weighting)}.`);
  }
  if (fit.weighting === "relative")
    sentences.push("The fit and its metrics use residuals relative to y.");
  return sentences.join(" ");
}

function useResiduals(series: Series, fit: FitResult, isStale: boolean) {
  const { fitDataCache } = useSession();
  const { content } = useProject();
  if (isStale) return null;
  // Residuals are per point, so the points need not be sorted.
  const data = { ...getFitPoints(fitDataCache, content, series), dataHash: fit.dataHash };
  return { x: data.x, y: computeResiduals(fit, data), data };
}

interface FitReportProps {
  series: Series;
  entry: FitListEntry;
  /** The buttons, which follow the fitted values. */
  actions: ReactNode;
}

/** Everything that Model Detail says about a converged fit. */
export function FitReport({ series, entry, actions }: FitReportProps) {
  const { fit, isStale } = entry;
  const residuals = useResiduals(series, fit, isStale);
  // The point count of a traced curve is arbitrary, and its standard errors would be too.
  const isTraced = series.tracedLineWidth !== null;
  const hasBand = !isTraced && !isStale && fit.standardErrors.some(Boolean);
  // A narrow X range would otherwise leave its curve and residuals a sliver of the chart.
  const chartSeries = isStale ? series : cropToFitRange(series);
  const caption = describeChart(fit, residuals?.y ?? null, hasBand);
  return (
    <>
      <Card>
        <FormulaHeading modelId={fit.modelId} />
        {fit.formulaOrigin !== 0 && (
          <Text variant="callout" color="secondaryText" isCentered style={styles.caption}>
            {`In this formula, x is measured from ${formatValue(fit.formulaOrigin, 15)}.`}
          </Text>
        )}
        <FitChart
          series={chartSeries}
          entry={entry}
          height={CHART_HEIGHT}
          hasBand={hasBand}
          residuals={residuals}
        />
        {caption !== "" && (
          <Text variant="caption" color="secondaryText" style={styles.caption}>
            {caption}
          </Text>
        )}
      </Card>
      <StatTiles fit={fit} />
      {isTraced && residuals && (
        <Notice
          tone="info"
          message={`${describeDeviation(fit, residuals.data)} This curve was traced, so its number of points is arbitrary and standard errors don’t apply.`}
        />
      )}
      <FitEstimates fit={fit} hasErrors={!isTraced} />
      {actions}
      <PredictionRow fit={fit} hasErrors={!isTraced} isStale={isStale} />
      <SectionTitle>{isStale ? "Copy formula (stale fit)" : "Copy formula"}</SectionTitle>
      <CopyFormulaCard fit={fit} />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 16, paddingBottom: 12 },
});
