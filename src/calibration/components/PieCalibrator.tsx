import { DiscardGuard } from "@/calibration/components/DiscardGuard";
import { StepPrompt } from "@/calibration/components/StepPrompt";
import { describePieStep } from "@/calibration/guidance";
import { useAutomaticCalibration } from "@/calibration/hooks/useAutomaticCalibration";
import { useConfirmCalibration } from "@/calibration/hooks/useConfirmCalibration";
import { useDraft } from "@/calibration/hooks/useDraft";
import {
  convertDetectedPie,
  createPieDraft,
  getDraftOutline,
  hasOutline,
  pieDraftSchema,
  resolvePieDraft,
  sampleOutline,
  startOutline,
  type PieDraft,
} from "@/calibration/pieDraft";
import { ImageCanvas } from "@/canvas/components/ImageCanvas";
import { PanelLayout } from "@/canvas/components/PanelLayout";
import type { CanvasHandle, CanvasLayer } from "@/canvas/types";
import type { Pixel } from "@/geometry/types";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import { useProject } from "@/projects/hooks/useSession";
import type { ProjectContent, ProjectImage } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { imageTheme } from "@/ui/theme";

const OUTLINE_SEGMENT_COUNT = 180;

function createOutlineLayers(draft: PieDraft): CanvasLayer[] {
  const outline = getDraftOutline(draft);
  if (!outline?.radiusX) return [];
  const pixels = sampleOutline(outline, OUTLINE_SEGMENT_COUNT);
  return [
    { kind: "lines", lines: [[...pixels, pixels[0]]], color: imageTheme.accent, hasHalo: true },
  ];
}

/** Returns the rim handles, followed by the centre. */
function createHandles(draft: PieDraft): CanvasHandle[] {
  const rimLabel = hasOutline(draft) ? undefined : "Rim";
  return [
    ...draft.rimPixels.map((pixel) => ({ ...pixel, color: imageTheme.accent, label: rimLabel })),
    ...(draft.centre ? [{ ...draft.centre, color: imageTheme.xAxis, label: "Centre" }] : []),
  ];
}

export function PieCalibrator({ image }: { image: ProjectImage }) {
  const { haptics } = useServices();
  const project = useProject();
  const { draft, isEdited, editDraft, fillDraft } = useDraft(pieDraftSchema, () =>
    createPieDraft(project, image),
  );
  const { confirmCalibration, isConfirmed } = useConfirmCalibration();
  const isReadingImage = useAutomaticCalibration(image, ({ pie }) => {
    if (pie) fillDraft((current, hasEdits) => (hasEdits ? current : convertDetectedPie(pie)));
  });
  const { calibration, errorMessage } = resolvePieDraft(draft);
  const canPlace = !draft.centre || draft.rimPixels.length === 0;

  function changeDraft(changes: Partial<PieDraft>) {
    editDraft((current) => ({ ...current, ...changes }));
    haptics.playImpact();
  }

  function moveHandle(handleIndex: number, pixel: Pixel) {
    const isCentre = handleIndex === draft.rimPixels.length;
    changeDraft(
      isCentre ? { centre: pixel } : { rimPixels: draft.rimPixels.with(handleIndex, pixel) },
    );
  }

  function applyDraft(content: ProjectContent): ProjectContent {
    // An outline that is fitted to its own handles again differs by rounding, which is no change.
    const isUnchanged = !isEdited && content.calibration !== null;
    return calibration && !isUnchanged ? applyCalibration(content, calibration) : content;
  }

  const placeNextHandle = (pixel: Pixel) =>
    changeDraft(draft.centre ? { rimPixels: [pixel] } : { centre: pixel });

  return (
    <PanelLayout
      header={<ScreenHeader isFloating title="Calibrate" />}
      renderCanvas={(insets) => (
        <ImageCanvas
          image={image}
          insets={insets}
          layers={createOutlineLayers(draft)}
          handles={createHandles(draft)}
          onTap={canPlace ? placeNextHandle : undefined}
          onHandleMove={moveHandle}
        />
      )}
      footer={
        <>
          {hasOutline(draft) ? (
            <Button
              title="Start over"
              variant="secondary"
              onPress={() => changeDraft({ centre: null, rimPixels: [], isDetected: false })}
            />
          ) : (
            <Button
              title="Adjust outline"
              variant="secondary"
              onPress={() => editDraft((current) => startOutline(current, image))}
            />
          )}
          <Button
            title="Done"
            disabled={!calibration}
            onPress={() => confirmCalibration(applyDraft, draft.isDetected)}
            style={{ flex: 1 }}
          />
        </>
      }
    >
      {errorMessage ? (
        <Notice tone="error" message={errorMessage} />
      ) : (
        <StepPrompt text={describePieStep(draft)} isReadingImage={isReadingImage && !isEdited} />
      )}
      <DiscardGuard hasChanges={isEdited && !isConfirmed} />
    </PanelLayout>
  );
}
