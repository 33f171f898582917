import { useEffect, useState } from "react";

import { chooseImageFormat } from "@/import/imageImport";
import type { ImageSelection } from "@/import/importStore";
import type { RenderedImage } from "@/services/imageProcessor";
import { useServices } from "@/services/useServices";

const PREVIEW_SIDE = 1600;

interface PreviewResult {
  readonly rotation: number;
  readonly preview: RenderedImage | "unreadable";
}

/** Renders the selected image as it will be stored, at a size that suits the screen. */
export function useImagePreview(
  selection: ImageSelection,
  rotation: number,
): RenderedImage | "loading" | "unreadable" {
  const { images, files } = useServices();
  const [result, setResult] = useState<PreviewResult | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const format = chooseImageFormat(selection);
    const rendering = images
      .renderImage(selection.uri, { rotation, maxSide: PREVIEW_SIDE, format })
      .catch(() => "unreadable" as const);
    void rendering.then((preview) => isCurrent && setResult({ rotation, preview }));
    return () => {
      isCurrent = false;
      void rendering.then(
        (preview) => preview !== "unreadable" && files.deleteTemporaryFile(preview.uri),
      );
    };
  }, [images, files, selection, rotation]);
  return result?.rotation === rotation ? result.preview : "loading";
}
