import { useState } from "react";

import { describeMetrics } from "@/charts/displayFormat";
import { getModel } from "@/fitting/catalog";
import { useFitList } from "@/projects/fits/useFitList";
import { useProject } from "@/projects/hooks/useSession";
import type { SavedFit, Series } from "@/projects/types";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { ModalSheet } from "@/ui/ModalSheet";
import { Text } from "@/ui/Text";

const INITIAL_ROW_COUNT = 6;
/** The sheet is not virtualized, so its list grows in steps. */
const ROW_COUNT_STEP = 30;

interface SeriesFitsProps {
  series: Series;
  hasHeading: boolean;
  onToggleFit: (fit: SavedFit) => void;
}

function SeriesFits({ series, hasHeading, onToggleFit }: SeriesFitsProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const entries = useFitList(series).filter(({ fit }) => fit.status === "converged");
  if (entries.length === 0) return null;
  return (
    <>
      {hasHeading && (
        <Text role="heading" variant="headline" style={{ paddingLeft: 4 }}>
          {series.name}
        </Text>
      )}
      <ListCard>
        {entries.slice(0, rowCount).map(({ fit, savedFit, rank, isStale }) => (
          <ListRow
            key={fit.modelId}
            role="checkbox"
            aria-checked={savedFit.isShownOnGraph}
            title={getModel(fit.modelId).name}
            subtitle={`${isStale ? "Stale" : `Rank ${rank}`} · ${describeMetrics(fit, ["rSquared", "rmse"])}`}
            trailing={
              savedFit.isShownOnGraph ? (
                <Icon name="checkCircle" color="accent" />
              ) : (
                <Icon name="circle" color="secondaryText" />
              )
            }
            onPress={() => onToggleFit(savedFit)}
          />
        ))}
        {entries.length > rowCount && (
          <Button
            title="Show more"
            variant="plain"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListCard>
    </>
  );
}

/** Lists the converged fits of every series, best first, to show or hide their curves. */
export function FitPickerSheet(props: {
  onToggleFit: (fit: SavedFit) => void;
  onClose: () => void;
}) {
  const allSeries = useProject().content.series;
  return (
    <ModalSheet title="Curves on the graph" onClose={props.onClose}>
      {allSeries.map((series) => (
        <SeriesFits
          key={series.id}
          series={series}
          hasHeading={allSeries.length > 1}
          onToggleFit={props.onToggleFit}
        />
      ))}
    </ModalSheet>
  );
}
