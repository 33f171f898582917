import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { DataPreview } from "@/home/components/DataPreview";
import { getThumbnailPath } from "@/projects/storage/imageFiles";
import type { ProjectSummary } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { Icon } from "@/ui/Icon";
import { imageTheme, useTheme } from "@/ui/theme";

export function ProjectThumbnail({ summary }: { summary: ProjectSummary }) {
  const theme = useTheme();
  const { imageId, imageFormat, dataKind, preview } = summary;
  return (
    <View aria-hidden style={[styles.frame, { borderColor: theme.divider }]}>
      {imageId && imageFormat ? (
        <ImageThumbnail path={getThumbnailPath({ id: imageId, format: imageFormat })} />
      ) : (
        <DataPreview dataKind={dataKind} preview={preview} />
      )}
    </View>
  );
}

function ImageThumbnail({ path }: { path: string }) {
  const { files } = useServices();
  if (!files.hasFile(path)) return <Icon name="image" size={28} color="disabledText" />;
  return <Image source={{ uri: files.getUri(path) }} contentFit="cover" style={styles.image} />;
}

const styles = StyleSheet.create({
  frame: {
    width: 72,
    height: 72,
    borderRadius: 14,
    borderWidth: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  image: { width: "100%", height: "100%", backgroundColor: imageTheme.card },
});
