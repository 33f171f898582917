import { createDefaultCorners, type AxesDraft } from "@/calibration/axesDraft";
import { StepPrompt } from "@/calibration/components/StepPrompt";
import { ImageCanvas } from "@/canvas/components/ImageCanvas";
import { PanelLayout } from "@/canvas/components/PanelLayout";
import { useImageSnap } from "@/canvas/hooks/useImageSnap";
import { snapToPlotCorner } from "@/detection/snap/snapToPlotCorner";
import type { Corners, Pixel } from "@/geometry/types";
import { validateCorners } from "@/geometry/validation";
import type { ProjectImage } from "@/projects/types";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { imageTheme } from "@/ui/theme";

interface CornerStepProps {
  image: ProjectImage;
  draft: AxesDraft;
  isReadingImage: boolean;
  /** Called when the user picks up a handle. */
  onStart: () => void;
  onEdit: (edit: (draft: AxesDraft) => AxesDraft) => void;
}

/** Corrects perspective: the user drags four handles onto the corners of the plot area. */
export function CornerStep({ image, draft, isReadingImage, onStart, onEdit }: CornerStepProps) {
  const snap = useImageSnap(image, snapToPlotCorner);
  const corners = draft.corners ?? createDefaultCorners(image);
  const [problem] = validateCorners(corners);
  const color = problem ? imageTheme.error : imageTheme.accent;

  function moveCorner(movedIndex: number, pixel: Pixel) {
    const getCorner = (index: number) => (index === movedIndex ? pixel : corners[index]);
    const movedCorners: Corners = [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
    onEdit((current) => ({ ...current, corners: movedCorners }));
  }

  return (
    <PanelLayout
      header={<ScreenHeader isFloating title="Straighten" />}
      renderCanvas={(insets) => (
        <ImageCanvas
          image={image}
          insets={insets}
          layers={[{ kind: "lines", lines: [[...corners, corners[0]]], color, fillOpacity: 0.06 }]}
          handles={corners.map((corner) => ({ ...corner, color }))}
          snap={snap}
          onCursorChange={onStart}
          onHandleMove={moveCorner}
        />
      )}
      footer={
        <>
          <Button
            title={draft.corners ? "Remove" : "Skip"}
            variant="secondary"
            onPress={() =>
              onEdit((current) => ({ ...current, corners: null, isEditingCorners: false }))
            }
          />
          <Button
            title="Use corners"
            disabled={!draft.corners || problem !== undefined}
            onPress={() => onEdit((current) => ({ ...current, isEditingCorners: false }))}
            style={{ flex: 1 }}
          />
        </>
      }
    >
      <StepPrompt
        text="Drag each handle onto a corner of the plot area. This corrects a tilted photo."
        isReadingImage={isReadingImage}
      />
      {problem && <Notice tone="error" message={problem.message} />}
    </PanelLayout>
  );
}
