import { CatalogScreen } from "@/fit-results/components/CatalogScreen";
import { ProjectGate } from "@/workspace/components/ProjectGate";

export default function ModelsRoute() {
  return (
    <ProjectGate>
      <CatalogScreen />
    </ProjectGate>
  );
}
