import { useLocalSearchParams } from "expo-router";

import { ModelDetailSheet } from "@/fit-results/components/ModelDetailSheet";
import { ProjectGate } from "@/workspace/components/ProjectGate";

export default function ModelDetailRoute() {
  const { modelId } = useLocalSearchParams<{ modelId: string }>();
  return (
    <ProjectGate>
      <ModelDetailSheet modelId={modelId} />
    </ProjectGate>
  );
}
