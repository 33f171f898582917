import { CalibrationScreen } from "@/calibration/components/CalibrationScreen";
import { ProjectGate } from "@/workspace/components/ProjectGate";

export default function CalibrateRoute() {
  return (
    <ProjectGate>
      <CalibrationScreen />
    </ProjectGate>
  );
}
