import { Asset } from "expo-asset";

import sampleChartAsset from "@/assets/images/sample-chart.png";
import type { ImageSelection } from "@/import/importStore";

export async function loadSampleChart(): Promise<ImageSelection> {
  // In an Android release the asset is a resource name; downloading by URI copies it to a file.
  const asset = Asset.fromURI(Asset.fromModule(sampleChartAsset).uri);
  const { localUri, uri } = await asset.downloadAsync();
  return {
    source: "gallery",
    uri: localUri ?? uri,
    fileName: "Sample: yeast growth.png",
    mimeType: "image/png",
  };
}
