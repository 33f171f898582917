import { useDeferredValue, useEffect, useEffectEvent } from "react";

import { LargeDataBoundary } from "@/charts/components/LargeDataBoundary";
import { FitActions } from "@/fit-results/components/FitActions";
import { FitReport } from "@/fit-results/components/FitReport";
import { FitStatusNotice } from "@/fit-results/components/FitStatusNotice";
import { FormulaHeading } from "@/fit-results/components/FormulaHeading";
import { SeriesTabs } from "@/fit-results/components/SeriesTabs";
import { ShowOnGraphButtons } from "@/fit-results/components/ShowOnGraphButtons";
import { getFitBlocker } from "@/fit-results/fitBlocker";
import { useFitBlocker } from "@/fit-results/hooks/useFitBlocker";
import { useSingleFit } from "@/fit-results/hooks/useSingleFit";
import { findModel, getModel } from "@/fitting/catalog";
import { isProvisional, type FitListEntry } from "@/projects/fits/fitList";
import { findFit } from "@/projects/fits/savedFits";
import { useFitList } from "@/projects/fits/useFitList";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { selectSeries } from "@/projects/sessionActions";
import type { Series } from "@/projects/types";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { navigateBack } from "@/ui/navigation";
import { SheetScreen } from "@/ui/SheetScreen";
import { useShowToast } from "@/ui/Toast";

function describeEntry(
  { fit, rank, isStale }: FitListEntry,
  entries: readonly FitListEntry[],
): string {
  const rankedCount = entries.filter((entry) => entry.rank !== null).length;
  const status = fit.status === "failed" ? "Failed" : `Rank ${rank} of ${rankedCount}`;
  const pointCount = fit.pointCount.toLocaleString("en-US");
  return `${isStale ? "Stale" : status} · n\u00A0=\u00A0${pointCount} · k\u00A0=\u00A0${fit.parameterCount}`;
}

function ModelDetail({ modelId }: { modelId: string }) {
  const session = useSession();
  const { content, fits } = useProject();
  const series = useActiveSeries();
  const entries = useFitList(series);
  const entry = entries.find(({ fit }) => fit.modelId === modelId);
  const blocker = useFitBlocker(series);
  const showToast = useShowToast();
  const singleFit = useSingleFit();
  const isFitting = singleFit.isFitting(series, modelId);
  const isConverged = entry?.fit.status === "converged";

  // The sheet starts to open at once, and its report is rendered in the background.
  const isReportVisible = useDeferredValue(true, false);

  const needsRefinement = isProvisional(entry);
  const refineFit = useEffectEvent(() => void singleFit.startFit(series, modelId));
  useEffect(() => {
    if (needsRefinement) refineFit();
  }, [needsRefinement, series.id]);

  async function startRefit() {
    if ((await singleFit.startFit(series, modelId)) === "finished" && entry)
      showToast("Refit finished");
  }
  const cancelFit = () => singleFit.cancelFit(series, modelId);

  function openSeries(nextSeries: Series) {
    selectSeries(session, nextSeries.id);
    const needsFit = !findFit(fits, nextSeries.id, modelId);
    if (needsFit && !getFitBlocker(session.fitDataCache, content, nextSeries)) {
      void singleFit.startFit(nextSeries, modelId);
    }
  }

  const subtitleParts = [
    content.series.length > 1 && series.name,
    entry && describeEntry(entry, entries),
  ];
  return (
    <SheetScreen
      title={getModel(modelId).name}
      subtitle={subtitleParts.filter(Boolean).join(" · ") || undefined}
      footer={isConverged && <ShowOnGraphButtons savedFit={entry.savedFit} />}
    >
      <SeriesTabs onSelect={openSeries} />
      <FitStatusNotice
        entry={entry}
        blocker={blocker}
        isFitting={isFitting}
        onRefit={startRefit}
        onCancel={cancelFit}
      />
      {isConverged ? (
        isReportVisible && (
          <LargeDataBoundary>
            <FitReport
              series={series}
              entry={entry}
              actions={
                <FitActions
                  savedFit={entry.savedFit}
                  canRefit={!blocker}
                  isFitting={isFitting}
                  onRefit={startRefit}
                />
              }
            />
          </LargeDataBoundary>
        )
      ) : (
        <>
          <Card>
            <FormulaHeading modelId={modelId} />
          </Card>
          {isFitting ? (
            <>
              <LoadingState message="Fitting…" />
              <Button title="Cancel" variant="secondary" onPress={cancelFit} />
            </>
          ) : (
            <>
              <Button
                title={entry ? "Refit" : "Fit this model"}
                variant={entry ? "secondary" : "primary"}
                disabled={blocker !== null}
                onPress={startRefit}
              />
              <Button
                title="Choose another model"
                variant={entry ? "primary" : "secondary"}
                onPress={navigateBack}
              />
            </>
          )}
        </>
      )}
    </SheetScreen>
  );
}

/** Model Detail: the fit of one model to the active series. */
export function ModelDetailSheet({ modelId }: { modelId: string }) {
  if (findModel(modelId)) return <ModelDetail key={modelId} modelId={modelId} />;
  return (
    <SheetScreen title="Model" isScrollable={false}>
      <EmptyState
        icon="formula"
        title="Model not found"
        message="This version of Unplot doesn’t have this model. Choose another from the list of models."
      />
    </SheetScreen>
  );
}
