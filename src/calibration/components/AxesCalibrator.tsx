import { useState } from "react";

import { axesDraftSchema } from "@/calibration/axesDraft";
import { CornerStep } from "@/calibration/components/CornerStep";
import { DiscardGuard } from "@/calibration/components/DiscardGuard";
import { ReferenceStep } from "@/calibration/components/ReferenceStep";
import { hasDetectedValues } from "@/calibration/guidance";
import { useAutomaticCalibration } from "@/calibration/hooks/useAutomaticCalibration";
import { useConfirmCalibration } from "@/calibration/hooks/useConfirmCalibration";
import { useCornerStep } from "@/calibration/hooks/useCornerStep";
import { useDraft } from "@/calibration/hooks/useDraft";
import { createAxesDraft, mergeDetectedAxes } from "@/calibration/initialAxesDraft";
import type { AxesCalibration } from "@/geometry/types";
import { formatEditableNumber } from "@/numbers/formatNumber";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import { useProject } from "@/projects/hooks/useSession";
import type { ProjectContent, ProjectImage } from "@/projects/types";
import { useServices } from "@/services/useServices";

function setAxisTitles(content: ProjectContent, xTitle: string, yTitle: string): ProjectContent {
  const { xAxis, yAxis } = content;
  if (xAxis.title === xTitle && yAxis.title === yTitle) return content;
  return { ...content, xAxis: { ...xAxis, title: xTitle }, yAxis: { ...yAxis, title: yTitle } };
}

export function AxesCalibrator({ image }: { image: ProjectImage }) {
  const services = useServices();
  const project = useProject();
  const formatValue = (value: number) =>
    formatEditableNumber(value, services.getDecimalSeparator());
  const { draft, isEdited, editDraft, fillDraft } = useDraft(axesDraftSchema, () =>
    createAxesDraft(project, formatValue),
  );
  const { confirmCalibration, isConfirmed } = useConfirmCalibration();
  const cornerStep = useCornerStep(draft, editDraft);
  // A focused field or a held finger is not in the draft yet, but must not be filled in either.
  const [hasStarted, setHasStarted] = useState(false);
  const isReadingImage = useAutomaticCalibration(image, ({ axes }) => {
    if (!axes || hasStarted) return;
    cornerStep.discardBackup();
    fillDraft((current) => mergeDetectedAxes(current, axes, formatValue));
  });

  function applyDraft(calibration: AxesCalibration) {
    confirmCalibration(
      (content) =>
        setAxisTitles(
          applyCalibration(content, calibration),
          draft.x.title.trim(),
          draft.y.title.trim(),
        ),
      hasDetectedValues(draft),
    );
  }

  const stepProps = {
    image,
    draft,
    isReadingImage: isReadingImage && !hasStarted,
    onStart: () => setHasStarted(true),
    onEdit: editDraft,
  };
  return (
    <>
      {draft.isEditingCorners ? (
        <CornerStep {...stepProps} />
      ) : (
        <ReferenceStep {...stepProps} onOpenCorners={cornerStep.open} onDone={applyDraft} />
      )}
      <DiscardGuard hasChanges={isEdited && !isConfirmed && !cornerStep.isCancellable} />
    </>
  );
}
