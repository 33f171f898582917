import { Redirect, router } from "expo-router";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSnapshot } from "valtio";

import { ReviewImage } from "@/import/components/ReviewImage";
import { SelectionProblemNotice } from "@/import/components/SelectionProblemNotice";
import { FULL_CROP, rotateCrop, unrotateCrop } from "@/import/cropFractions";
import { useImagePreview } from "@/import/hooks/useImagePreview";
import { useImageSelection } from "@/import/hooks/useImageSelection";
import { useImportStore } from "@/import/hooks/useImportStore";
import { storeSelectedImage } from "@/import/imageImport";
import { setDraft, type ImageSelection } from "@/import/importStore";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { Toolbar, ToolbarButton } from "@/ui/Toolbar";
import { useBottomInset } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";

export function ReviewScreen() {
  const { selection } = useSnapshot(useImportStore().state);
  if (!selection) return <Redirect href="/" />;
  return (
    <Screen backgroundColor="canvasBackground">
      <ScreenHeader title="Review" />
      <SelectionReview key={selection.uri} selection={selection} />
    </Screen>
  );
}

function SelectionReview({ selection }: { selection: ImageSelection }) {
  const services = useServices();
  const store = useImportStore();
  const { selectImage, problem } = useImageSelection();
  const padding = useContentPadding();
  const paddingBottom = useBottomInset();
  const [rotation, setRotation] = useState(0);
  const [isCropping, setIsCropping] = useState(false);
  const [saveStatus, setSaveStatus] = useState<"idle" | "saving" | "failed">("idle");
  const crop = useSharedValue(FULL_CROP);
  const preview = useImagePreview(selection);
  const isCamera = selection.source === "camera";
  const selectAgain = () => selectImage(selection.source);

  // The picker's copy can hold a GPS position, so it does not stay in the cache.
  useEffect(() => () => services.files.deleteTemporaryFile(selection.uri), [services, selection]);

  function rotateImage() {
    setRotation((rotation + 90) % 360);
    crop.set(rotateCrop(crop.get()));
  }

  function storeImage() {
    setSaveStatus("saving");
    const adjustments = {
      rotation,
      crop: isCropping ? unrotateCrop(crop.get(), rotation) : undefined,
    };
    return storeSelectedImage(services, selection, adjustments).then(
      (draft) => {
        setDraft(store, draft);
        setSaveStatus("idle");
        router.navigate("/import/chart-type");
      },
      () => setSaveStatus("failed"),
    );
  }

  if (preview === "unreadable") {
    return (
      <EmptyState
        icon="image"
        title="Couldn’t read this picture"
        message="The file is damaged or isn’t a picture. Use a JPEG, PNG or HEIC, or take a screenshot of the chart."
      >
        {problem && <SelectionProblemNotice problem={problem} />}
        <Button title={isCamera ? "Retake" : "Choose another"} onPress={selectAgain} />
      </EmptyState>
    );
  }
  return (
    <>
      {preview === "loading" ? (
        <LoadingState message="Preparing the picture…" />
      ) : (
        <ReviewImage preview={preview} rotation={rotation} crop={isCropping ? crop : null} />
      )}
      <View style={[styles.footer, padding, { paddingBottom }]}>
        {problem && <SelectionProblemNotice problem={problem} />}
        {saveStatus === "failed" && (
          <Notice
            tone="error"
            message="Couldn’t save the picture. Free up some storage and try again."
          />
        )}
        <View style={styles.actions}>
          <Toolbar>
            <ToolbarButton
              icon={isCamera ? "camera" : "image"}
              title={isCamera ? "Retake" : "Change"}
              onPress={selectAgain}
            />
            <ToolbarButton icon="rotate" title="Rotate" onPress={rotateImage} />
            <ToolbarButton
              icon="crop"
              title="Crop"
              isSelected={isCropping}
              onPress={() => setIsCropping(!isCropping)}
            />
          </Toolbar>
          <Button
            title="Next"
            disabled={preview === "loading"}
            isBusy={saveStatus === "saving"}
            onPress={storeImage}
            style={styles.nextButton}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8 },
  actions: { flexDirection: "row", gap: 12 },
  nextButton: { flex: 1, paddingHorizontal: 8 },
});
