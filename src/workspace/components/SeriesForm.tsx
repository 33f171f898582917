import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MARKER_SHAPES, updateSeries } from "@/projects/content";
import { useProject, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import { MAX_NAME_LENGTH, type Series } from "@/projects/types";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/Card";
import { TextField } from "@/ui/TextField";
import { MIN_TARGET_SIZE, SERIES_COLOR_NAMES, useTheme } from "@/ui/theme";
import { useShowToast } from "@/ui/Toast";
import { Touchable } from "@/ui/Touchable";
import { MarkerIcon } from "@/workspace/components/MarkerIcon";

type Marker = Pick<Series, "colorIndex" | "markerShape">;

/** An export tells series apart by name, so two cannot share one. */
function validateName(name: string, otherSeries: readonly Series[]): string | null {
  if (name === "") return "Enter a name.";
  return otherSeries.some((series) => series.name === name)
    ? "Another series has this name."
    : null;
}

interface SeriesFormProps {
  series: Series;
  onSave: () => void;
  onDelete: () => void;
}

export function SeriesForm({ series, onSave, onDelete }: SeriesFormProps) {
  const session = useSession();
  const showToast = useShowToast();
  const otherSeries = useProject().content.series.filter(({ id }) => id !== series.id);
  const [nameText, setNameText] = useState(series.name);
  const [colorIndex, setColorIndex] = useState(series.colorIndex);
  const [markerShape, setMarkerShape] = useState(series.markerShape);
  const name = nameText.trim();
  const nameError = validateName(name, otherSeries);

  function saveSeries() {
    editContent(session, (content) =>
      updateSeries(content, series.id, () => ({ name, colorIndex, markerShape })),
    );
    onSave();
  }

  function deleteSeries() {
    editContent(session, (content) => ({ ...content, series: otherSeries }));
    showToast("Series deleted. Undo brings it back.");
    onDelete();
  }

  return (
    <>
      <TextField
        label="Name"
        value={nameText}
        onChangeText={setNameText}
        maxLength={MAX_NAME_LENGTH}
        error={nameError}
        selectTextOnFocus
      />
      <ListCard>
        <View role="radiogroup" aria-label="Colour" style={styles.choices}>
          {SERIES_COLOR_NAMES.map((colorName, index) => (
            <MarkerChoice
              key={colorName}
              label={colorName}
              marker={{ colorIndex: index, markerShape }}
              isSelected={index === colorIndex % SERIES_COLOR_NAMES.length}
              onPress={() => setColorIndex(index)}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label="Shape" style={styles.choices}>
          {MARKER_SHAPES.map((shape) => (
            <MarkerChoice
              key={shape}
              label={shape}
              marker={{ colorIndex, markerShape: shape }}
              isSelected={shape === markerShape}
              onPress={() => setMarkerShape(shape)}
            />
          ))}
        </View>
      </ListCard>
      <Button title="Save" disabled={nameError !== null} onPress={saveSeries} />
      {otherSeries.length > 0 && (
        <Button title="Delete series" icon="delete" variant="secondary" onPress={deleteSeries} />
      )}
    </>
  );
}

interface MarkerChoiceProps {
  label: string;
  marker: Marker;
  isSelected: boolean;
  onPress: () => void;
}

function MarkerChoice({ label, marker, isSelected, onPress }: MarkerChoiceProps) {
  const theme = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, { borderColor: isSelected ? theme.text : "transparent" }]}
    >
      <MarkerIcon series={marker} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", paddingVertical: 8, paddingHorizontal: 3 },
  choice: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
