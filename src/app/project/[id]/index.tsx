import { ProjectGate } from "@/workspace/components/ProjectGate";
import { ProjectScreen } from "@/workspace/components/ProjectScreen";

export default function ProjectRoute() {
  return (
    <ProjectGate>
      <ProjectScreen views={{ image: null, table: null, plot: null, fit: null }} />
    </ProjectGate>
  );
}
