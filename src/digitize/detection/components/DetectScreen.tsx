import { Redirect } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PanelLayout } from "@/canvas/components/PanelLayout";
import { addProposals } from "@/digitize/detection/addProposals";
import { AdjustForm, DEFAULT_CURVE_POINT_COUNT } from "@/digitize/detection/components/AdjustForm";
import { DetectCanvas } from "@/digitize/detection/components/DetectCanvas";
import { GroupRow } from "@/digitize/detection/components/GroupRow";
import { PanelTitle, SearchProgress } from "@/digitize/detection/components/PanelStatus";
import { describeReview, type PanelTexts } from "@/digitize/detection/describeReview";
import { useDetection } from "@/digitize/detection/hooks/useDetection";
import { listProposals, reviewGroups } from "@/digitize/detection/review";
import type { Calibration } from "@/geometry/types";
import { describePointCount } from "@/projects/descriptions";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { editContent, getActiveSeries } from "@/projects/sessionActions";
import type { ProjectImage } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/Card";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { useShowToast } from "@/ui/Toast";
import { returnToView } from "@/workspace/projectViews";

const SEARCHING_TEXTS: PanelTexts = {
  title: "Looking for data…",
  message: "Nothing is added until you have checked it.",
};
const FAILED_TEXTS: PanelTexts = {
  title: "Couldn’t search this image",
  message: "Your project is unchanged. Try again, or mark the data by hand.",
};

export function DetectScreen() {
  const { id, image, content } = useProject();
  if (!image || !content.calibration) {
    return <Redirect href={{ pathname: "/project/[id]", params: { id } }} />;
  }
  return <DetectReview image={image} calibration={content.calibration} />;
}

function DetectReview({ image, calibration }: { image: ProjectImage; calibration: Calibration }) {
  const session = useSession();
  const services = useServices();
  const showToast = useShowToast();
  const { id, content: currentContent } = useProject();
  // The review keeps the content that it opened with, so it stays still while the screen closes.
  const [content] = useState(currentContent);
  const [activeSeries] = useState(useActiveSeries());
  const { dataKind } = content;
  const detection = useDetection(image, calibration, dataKind);
  const { groups, isRunning, hasFailed } = detection;
  const [curvePointCount, setCurvePointCount] = useState(DEFAULT_CURVE_POINT_COUNT);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const reviews = reviewGroups(content, groups ?? [], { activeSeries, curvePointCount });
  const includedCount = listProposals(reviews, "included").length;
  const includedText = describePointCount(includedCount, dataKind);
  const reviewTexts = groups ? describeReview(reviews, dataKind) : SEARCHING_TEXTS;
  const { title, message } = hasFailed ? FAILED_TEXTS : reviewTexts;
  const closeScreen = () => returnToView(id, "image");

  function addAndClose() {
    editContent(session, (current) => {
      const currentReviews = reviewGroups(current, groups ?? [], {
        activeSeries: getActiveSeries(current, activeSeries.id),
        curvePointCount,
      });
      return addProposals(current, currentReviews, () => services.generateId());
    });
    services.haptics.playImpact();
    showToast(`Added ${includedText}.`);
    closeScreen();
  }

  function renderFooter() {
    const renderMain = (buttonTitle: string, onPress: () => void) => (
      <Button title={buttonTitle} onPress={onPress} style={styles.mainButton} />
    );
    if (isRunning) {
      const cancel = groups ? detection.cancelRun : closeScreen;
      return (
        <Button title="Cancel" variant="secondary" onPress={cancel} style={styles.mainButton} />
      );
    }
    if (isAdjusting) return renderMain("Done", () => setIsAdjusting(false));
    return (
      <>
        {hasFailed ? (
          <Button
            title="Try again"
            variant="secondary"
            onPress={() => detection.changeSettings({})}
          />
        ) : (
          <Button title="Adjust" variant="secondary" onPress={() => setIsAdjusting(true)} />
        )}
        {includedCount > 0
          ? renderMain(`Add ${includedText}`, addAndClose)
          : renderMain("Mark by hand", closeScreen)}
      </>
    );
  }

  return (
    <PanelLayout
      header={<ScreenHeader isFloating title="Detect" />}
      renderCanvas={(insets) => (
        <DetectCanvas {...{ image, content, insets, detection, reviews, isAdjusting }} />
      )}
      footer={renderFooter()}
    >
      <PanelTitle title={title} message={isAdjusting ? null : message} />
      <View style={styles.progress}>
        {isRunning && <SearchProgress fraction={detection.progress} isFirstRun={!groups} />}
      </View>
      {isAdjusting && (
        <AdjustForm
          detection={detection}
          imageSize={image}
          canIgnoreArea={dataKind !== "slices"}
          curvePointCount={curvePointCount}
          onCurvePointCountChange={setCurvePointCount}
        />
      )}
      {!isAdjusting && dataKind === "points" && reviews.length > 0 && (
        <ListCard>
          {reviews.map((review, index) => (
            <GroupRow
              key={review.series.id}
              review={review}
              isDisabled={isRunning}
              onToggle={() =>
                detection.replaceGroup(index, {
                  ...review.group,
                  isIncluded: !review.group.isIncluded,
                })
              }
              onStyleChange={(style) => detection.changeStyle(index, style)}
            />
          ))}
        </ListCard>
      )}
    </PanelLayout>
  );
}

const styles = StyleSheet.create({
  /** Always takes its place, so the panel and the image do not move when a run starts. */
  progress: { height: 6, marginTop: -4, paddingHorizontal: 4 },
  mainButton: { flex: 1 },
});
