import { ExportSheet } from "@/export/components/ExportSheet";
import { ProjectGate } from "@/workspace/components/ProjectGate";

export default function ExportRoute() {
  return (
    <ProjectGate>
      <ExportSheet />
    </ProjectGate>
  );
}
