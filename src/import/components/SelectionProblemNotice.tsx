import type { SelectionProblem } from "@/import/hooks/useImageSelection";
import { useServices } from "@/services/useServices";
import { Notice } from "@/ui/Notice";

const MESSAGES = {
  camera: {
    denied: "Unplot needs the camera to photograph a chart. Allow it in your phone’s settings.",
    failed: "The camera couldn’t be opened. Choose a picture from the gallery instead.",
  },
  gallery: {
    denied: "Unplot needs your photos to open a saved chart. Allow it in your phone’s settings.",
    failed: "That picture couldn’t be opened. If it is stored online, download it first.",
  },
};

export function SelectionProblemNotice({ problem }: { problem: SelectionProblem }) {
  const { openSystemSettings } = useServices();
  const message = MESSAGES[problem.source][problem.reason];
  if (problem.reason === "failed") return <Notice tone="error" message={message} />;
  return (
    <Notice
      tone="warning"
      icon="lock"
      message={message}
      action={{ title: "Open settings", onPress: openSystemSettings }}
    />
  );
}
