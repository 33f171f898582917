import { useEffect, useRef, useState } from "react";
import { useWindowDimensions, View, type ScrollView } from "react-native";

import {
  getReference,
  isSameReference,
  listAxisNames,
  resolveAxesDraft,
  setHasCategories,
  updateReference,
  type AxesDraft,
  type ReferenceId,
} from "@/calibration/axesDraft";
import {
  AXIS_COLOR_TOKENS,
  createGridLayers,
  createReferenceHandles,
} from "@/calibration/axesOverlay";
import { AxisForm } from "@/calibration/components/AxisForm";
import { AxisTitlesSheet } from "@/calibration/components/AxisTitlesSheet";
import { StepPrompt } from "@/calibration/components/StepPrompt";
import {
  describeAxesStep,
  findIncompleteReference,
  findUnplacedReference,
} from "@/calibration/guidance";
import { ImageCanvas } from "@/canvas/components/ImageCanvas";
import { PanelLayout } from "@/canvas/components/PanelLayout";
import { useImageSnap } from "@/canvas/hooks/useImageSnap";
import type { CanvasCommands } from "@/canvas/types";
import { snapToAxis } from "@/detection/snap/snapToAxis";
import type { AxesCalibration, Pixel } from "@/geometry/types";
import type { AxisName } from "@/geometry/validation";
import { countPoints, getChartType } from "@/projects/content";
import { useProject } from "@/projects/hooks/useSession";
import type { ProjectImage } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { Card, Divider } from "@/ui/Card";
import { FloatingIconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { useNumberParser } from "@/ui/NumberField";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { imageTheme } from "@/ui/theme";
import { useKeyboardHeight } from "@/ui/useBottomInset";

const BAR_AXIS_OPTIONS = [
  { value: false, label: "Numeric bins" },
  { value: true, label: "Categories" },
];

/** With less height above the keyboard, the prompt would push the focused field out of view. */
const MIN_HEIGHT_FOR_PROMPT = 440;

/** With `display: "none"`, iOS would remove the focused field without sending its blur event. */
const COLLAPSED_PROPS = { "aria-hidden": true, style: { height: 0, overflow: "hidden" } } as const;

interface ReferenceStepProps {
  image: ProjectImage;
  draft: AxesDraft;
  isReadingImage: boolean;
  /** Called when the user focuses a field or holds a finger on the image. */
  onStart: () => void;
  onEdit: (edit: (draft: AxesDraft) => AxesDraft) => void;
  onOpenCorners: () => void;
  onDone: (calibration: AxesCalibration) => void;
}

/** The user taps each reference on the image and types its value. */
export function ReferenceStep({
  image,
  draft,
  isReadingImage,
  onStart,
  onEdit,
  onOpenCorners,
  onDone,
}: ReferenceStepProps) {
  const { haptics } = useServices();
  const { content } = useProject();
  const parseNumber = useNumberParser();
  const snap = useImageSnap(image, snapToAxis);
  const keyboardHeight = useKeyboardHeight();
  const isKeyboardOpen = keyboardHeight > 0;
  const freeHeight = useWindowDimensions().height - keyboardHeight;
  const isPromptHidden = isKeyboardOpen && freeHeight < MIN_HEIGHT_FOR_PROMPT;
  const canvasRef = useRef<CanvasCommands>(null);
  const scrollRef = useRef<ScrollView>(null);
  const [focusedId, setFocusedId] = useState<ReferenceId | null>(null);
  const [isEditingTitles, setIsEditingTitles] = useState(false);

  const { calibration, problems } = resolveAxesDraft(draft, parseNumber);
  const requestedId = findIncompleteReference(draft, parseNumber);
  const unplacedId = findUnplacedReference(draft, focusedId);
  const handles = createReferenceHandles(draft);
  const chartProblem = problems.find((problem) => problem.axis === null);
  // Bins and categories cannot be converted into each other.
  const canChooseCategories =
    getChartType(content.dataKind) === "histogram" && countPoints(content) === 0;
  // Above the keyboard there is room for one axis and the image.
  const soleAxisName = isKeyboardOpen ? focusedId?.axisName : undefined;
  const focusedPixel = focusedId && getReference(draft, focusedId).pixel;

  useEffect(() => {
    if (focusedPixel && isKeyboardOpen) canvasRef.current?.revealPixel(focusedPixel);
  }, [focusedPixel, isKeyboardOpen]);

  function setReferencePixel(id: ReferenceId, pixel: Pixel) {
    onEdit((current) => updateReference(current, id, { pixel }));
    haptics.playImpact();
  }

  function placeNextReference(pixel: Pixel) {
    if (!unplacedId) return;
    setReferencePixel(unplacedId, pixel);
    if (getReference(draft, unplacedId).text === "") setFocusedId(unplacedId);
  }

  /** The message of the last visible axis ends the panel, which a short screen cuts off. */
  function revealProblem(axisName: AxisName) {
    if (axisName === (soleAxisName ?? "y")) scrollRef.current?.scrollToEnd();
  }

  function focusReference(id: ReferenceId) {
    onStart();
    setFocusedId(id);
  }

  return (
    <PanelLayout
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          isFloating
          title="Calibrate"
          trailing={
            <FloatingIconButton
              icon="corners"
              label="Correct perspective"
              color={draft.corners ? "accent" : "text"}
              onPress={onOpenCorners}
            />
          }
        />
      }
      renderCanvas={(insets) => (
        <ImageCanvas
          ref={canvasRef}
          image={image}
          insets={insets}
          layers={calibration ? createGridLayers(calibration, image) : undefined}
          handles={handles}
          cursorColor={unplacedId && imageTheme[AXIS_COLOR_TOKENS[unplacedId.axisName]]}
          snap={snap}
          onCursorChange={onStart}
          onTap={unplacedId && placeNextReference}
          onHandleMove={(handleIndex, pixel) => setReferencePixel(handles[handleIndex].id, pixel)}
        />
      )}
      footer={
        <>
          <Button title="Titles" variant="secondary" onPress={() => setIsEditingTitles(true)} />
          <Button
            title="Done"
            disabled={!calibration}
            onPress={() => calibration && onDone(calibration)}
            style={{ flex: 1 }}
          />
        </>
      }
    >
      {chartProblem && !isPromptHidden && (
        <Notice
          tone="error"
          message={chartProblem.message}
          action={
            chartProblem.kind === "needsCorners"
              ? { title: "Corners", onPress: onOpenCorners }
              : undefined
          }
        />
      )}
      {!chartProblem && !isPromptHidden && (
        <StepPrompt
          text={
            problems.length > 0
              ? "Fix the problem below to continue."
              : describeAxesStep(draft, requestedId)
          }
          isReadingImage={isReadingImage && handles.length === 0}
        />
      )}
      {canChooseCategories && !soleAxisName && (
        <SegmentedControl
          label="What the bars stand for"
          options={BAR_AXIS_OPTIONS}
          value={draft.hasCategories}
          onChange={(hasCategories) =>
            onEdit((current) => setHasCategories(current, hasCategories))
          }
        />
      )}
      <Card>
        {listAxisNames(draft).map((axisName, index) => (
          <View key={axisName} {...(soleAxisName && soleAxisName !== axisName && COLLAPSED_PROPS)}>
            {index > 0 && !soleAxisName && <Divider />}
            <AxisForm
              {...{ draft, axisName, problems, focusedId, requestedId, onEdit }}
              onFocus={focusReference}
              onShowProblem={() => revealProblem(axisName)}
              onBlur={(id) =>
                setFocusedId((current) => (isSameReference(current, id) ? null : current))
              }
            />
          </View>
        ))}
      </Card>
      {isEditingTitles && (
        <AxisTitlesSheet draft={draft} onEdit={onEdit} onClose={() => setIsEditingTitles(false)} />
      )}
    </PanelLayout>
  );
}
