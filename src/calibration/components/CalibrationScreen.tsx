import { Redirect } from "expo-router";
import { useState } from "react";

import { AxesCalibrator } from "@/calibration/components/AxesCalibrator";
import { PieCalibrator } from "@/calibration/components/PieCalibrator";
import { RecalibrationChoice } from "@/calibration/components/RecalibrationChoice";
import { countPoints } from "@/projects/content";
import { useProject } from "@/projects/hooks/useSession";

export function CalibrationScreen() {
  const { id, image, content } = useProject();
  const [isChoosing, setIsChoosing] = useState(() => countPoints(content) > 0);
  if (!image) return <Redirect href={{ pathname: "/project/[id]", params: { id } }} />;
  if (isChoosing) return <RecalibrationChoice onCorrect={() => setIsChoosing(false)} />;
  if (content.dataKind === "slices") return <PieCalibrator image={image} />;
  return <AxesCalibrator image={image} />;
}
