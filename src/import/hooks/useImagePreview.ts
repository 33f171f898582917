import { useEffect, useState } from "react";

import { chooseImageFormat } from "@/import/imageImport";
import type { ImageSelection } from "@/import/importStore";
import type { RenderedImage } from "@/services/imageProcessor";
import { useServices } from "@/services/useServices";

const PREVIEW_SIDE = 1600;

type Preview = RenderedImage | "loading" | "unreadable";

/** Renders the selected image upright, at a size that suits the screen. */
export function useImagePreview(selection: ImageSelection): Preview {
  const { images, files } = useServices();
  const [preview, setPreview] = useState<Preview>("loading");
  useEffect(() => {
    const rendering = images
      .renderImage(selection.uri, { maxSide: PREVIEW_SIDE, format: chooseImageFormat(selection) })
      .catch(() => "unreadable" as const);
    void rendering.then(setPreview);
    return () => {
      void rendering.then(
        (result) => result !== "unreadable" && files.deleteTemporaryFile(result.uri),
      );
    };
  }, [images, files, selection]);
  return preview;
}
