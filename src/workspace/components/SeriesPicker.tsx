import { useState } from "react";
import { View } from "react-native";

import { createSeries } from "@/projects/content";
import { describePointCount } from "@/projects/descriptions";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { editContent, selectSeries } from "@/projects/sessionActions";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ModalSheet } from "@/ui/ModalSheet";
import type { ColorToken } from "@/ui/theme";
import { MarkerIcon } from "@/workspace/components/MarkerIcon";
import { SeriesForm } from "@/workspace/components/SeriesForm";

interface SeriesPickerProps {
  /** Shows the point count in place of the name, where there is little room. */
  isCompact?: boolean;
  backgroundColor?: ColorToken;
}

/** Shows the active series, and opens the sheet that selects, adds and edits series. A pie has one. */
export function SeriesPicker({ isCompact, backgroundColor }: SeriesPickerProps) {
  const { dataKind } = useProject().content;
  const series = useActiveSeries();
  const [isOpen, setIsOpen] = useState(false);
  if (dataKind === "slices") return null;
  return (
    <>
      <Chip
        title={isCompact ? String(series.points.length) : series.name}
        aria-label={`Series: ${series.name}, ${describePointCount(series.points.length, dataKind)}`}
        leading={<MarkerIcon series={series} size={14} />}
        backgroundColor={backgroundColor}
        hasMenu
        onPress={() => setIsOpen(true)}
        style={{ maxWidth: 160 }}
      />
      {isOpen && <SeriesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SeriesSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const services = useServices();
  const { content } = useProject();
  const activeSeries = useActiveSeries();
  const [editedSeriesId, setEditedSeriesId] = useState<string | null>(null);
  const editedSeries = content.series.find(({ id }) => id === editedSeriesId);

  function chooseSeries(seriesId: string) {
    selectSeries(session, seriesId);
    onClose();
  }

  function addSeries() {
    const series = createSeries(services.generateId(), content.series);
    editContent(session, (current) => ({ ...current, series: [...current.series, series] }));
    chooseSeries(series.id);
  }

  if (editedSeries) {
    return (
      <ModalSheet title="Edit series" onClose={onClose}>
        <SeriesForm
          series={editedSeries}
          onSave={() => setEditedSeriesId(null)}
          onDelete={onClose}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title="Series" onClose={onClose}>
      <ListCard role="radiogroup">
        {content.series.map((series) => (
          <View key={series.id} style={{ flexDirection: "row", alignItems: "center" }}>
            <View style={{ flex: 1 }}>
              <ListRow
                role="radio"
                aria-checked={series === activeSeries}
                title={series.name}
                subtitle={
                  describePointCount(series.points.length, content.dataKind) +
                  (series.tracedLineWidth === null ? "" : " · Traced")
                }
                leading={<MarkerIcon series={series} size={20} />}
                trailing={series === activeSeries && <Icon name="check" color="accent" />}
                onPress={() => chooseSeries(series.id)}
              />
            </View>
            <IconButton
              icon="edit"
              label={`Edit ${series.name}`}
              color="secondaryText"
              onPress={() => setEditedSeriesId(series.id)}
              style={{ marginRight: 6 }}
            />
          </View>
        ))}
      </ListCard>
      <Button title="Add series" icon="add" variant="secondary" onPress={addSeries} />
    </ModalSheet>
  );
}
