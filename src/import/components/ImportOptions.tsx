import { router, type Href } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { SelectionProblemNotice } from "@/import/components/SelectionProblemNotice";
import { useImageSelection } from "@/import/hooks/useImageSelection";
import { useImportStore } from "@/import/hooks/useImportStore";
import { storeSelectedImage } from "@/import/imageImport";
import { setDocument, setDraft } from "@/import/importStore";
import { loadSampleChart } from "@/import/sampleChart";
import type { ImageSource } from "@/services/imagePicker";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/Card";
import { DisclosureIcon, IconTile, ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";

const DOCUMENT_ERROR = "That file couldn’t be opened. If it is stored online, download it first.";
const SAMPLE_ERROR = "The sample couldn’t be saved. Free up some storage and try again.";

/** With `isInSheet`, the next screen takes the place of the sheet. */
export function ImportOptions({ isInSheet }: { isInSheet?: boolean }) {
  const services = useServices();
  const store = useImportStore();
  const { selectImage, problem } = useImageSelection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isLoadingSample, setIsLoadingSample] = useState(false);

  function openNextScreen(href: Href) {
    setErrorMessage(null);
    if (isInSheet) router.replace(href);
    else router.navigate(href);
  }

  async function importImage(source: ImageSource) {
    if (await selectImage(source)) openNextScreen("/import/review");
  }

  async function importDocument() {
    const pickedDocument = await services.documentPicker.pickDocument();
    if (!pickedDocument) return;
    setDocument(store, pickedDocument);
    openNextScreen("/import/csv");
  }

  async function importSample() {
    setDraft(store, await storeSelectedImage(services, await loadSampleChart()));
    openNextScreen("/import/chart-type");
  }

  async function trySample() {
    setIsLoadingSample(true);
    await importSample().catch(() => setErrorMessage(SAMPLE_ERROR));
    setIsLoadingSample(false);
  }

  return (
    <View style={{ gap: 10 }}>
      {problem && <SelectionProblemNotice problem={problem} />}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <ListCard>
        <ListRow
          title="Gallery"
          subtitle="A screenshot or saved figure"
          leading={<IconTile icon="image" />}
          trailing={<DisclosureIcon />}
          onPress={() => importImage("gallery")}
        />
        <ListRow
          title="Camera"
          subtitle="A chart on paper or a screen"
          leading={<IconTile icon="camera" />}
          trailing={<DisclosureIcon />}
          onPress={() => importImage("camera")}
        />
        <ListRow
          title="CSV"
          subtitle="Numbers you already have"
          leading={<IconTile icon="table" />}
          trailing={<DisclosureIcon />}
          onPress={() => importDocument().catch(() => setErrorMessage(DOCUMENT_ERROR))}
        />
      </ListCard>
      <Button
        title="Try a sample chart"
        variant="plain"
        isBusy={isLoadingSample}
        onPress={trySample}
      />
    </View>
  );
}
