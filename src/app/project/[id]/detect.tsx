import { DetectScreen } from "@/digitize/detection/components/DetectScreen";
import { ProjectGate } from "@/workspace/components/ProjectGate";

export default function DetectRoute() {
  return (
    <ProjectGate>
      <DetectScreen />
    </ProjectGate>
  );
}
