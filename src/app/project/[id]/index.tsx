import { DigitizeView } from "@/digitize/components/DigitizeView";
import { ProjectGate } from "@/workspace/components/ProjectGate";
import { ProjectScreen } from "@/workspace/components/ProjectScreen";

export default function ProjectRoute() {
  return (
    <ProjectGate>
      <ProjectScreen views={{ image: <DigitizeView />, table: null, plot: null, fit: null }} />
    </ProjectGate>
  );
}
