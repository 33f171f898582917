import { router } from "expo-router";
import { useEffect } from "react";

import { useImportStore } from "@/import/hooks/useImportStore";
import { setSelection } from "@/import/importStore";
import { useServices } from "@/services/useServices";

/** Resumes the import of a photo that was taken while Android had destroyed the app's activity. */
export function usePendingImageRecovery(): void {
  const { imagePicker } = useServices();
  const store = useImportStore();
  useEffect(() => {
    void imagePicker.recoverPendingImage().then((pickedImage) => {
      if (!pickedImage) return;
      setSelection(store, { ...pickedImage, source: "camera" });
      router.navigate("/import/review");
    });
  }, [imagePicker, store]);
}
