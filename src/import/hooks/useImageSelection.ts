import { useEffect, useState } from "react";

import { useImportStore } from "@/import/hooks/useImportStore";
import { setSelection } from "@/import/importStore";
import type { ImageSource } from "@/services/imagePicker";
import { useServices } from "@/services/useServices";

export interface SelectionProblem {
  readonly source: ImageSource;
  readonly reason: "denied" | "failed";
}

/** Asks for the permission, opens the picker, and puts the picked image in the import store. */
export function useImageSelection() {
  const { imagePicker, subscribeToForeground } = useServices();
  const store = useImportStore();
  const [problem, setProblem] = useState<SelectionProblem | null>(null);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (problem?.reason !== "denied") return;
    return subscribeToForeground(async (isForeground) => {
      if (isForeground && (await imagePicker.hasPermission(problem.source))) setProblem(null);
    });
  }, [problem, imagePicker, subscribeToForeground]);

  async function pickPermittedImage(source: ImageSource): Promise<boolean> {
    if (!(await imagePicker.requestPermission(source))) {
      setProblem({ source, reason: "denied" });
      return false;
    }
    const pickedImage = await imagePicker.pickImage(source);
    if (pickedImage) setSelection(store, { ...pickedImage, source });
    return pickedImage !== null;
  }

  /** Resolves with true when an image was selected. */
  function selectImage(source: ImageSource): Promise<boolean> {
    setProblem(null);
    return pickPermittedImage(source).catch(() => {
      setProblem({ source, reason: "failed" });
      return false;
    });
  }

  return { selectImage, problem };
}
