import { router } from "expo-router";
import { useState } from "react";
import { ScrollView } from "react-native";

import { createEmptyContent } from "@/projects/content";
import { limitProjectName } from "@/projects/descriptions";
import { useProject, useSession } from "@/projects/hooks/useSession";
import { createProject } from "@/projects/projectActions";
import { useServices } from "@/services/useServices";
import { ListCard } from "@/ui/Card";
import { DisclosureIcon, IconTile, ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { Text } from "@/ui/Text";
import { useContentPadding } from "@/ui/useContentPadding";

/** Recalibrating rewrites every value, which is wrong for a second panel or axis of the figure. */
export function RecalibrationChoice({ onCorrect }: { onCorrect: () => void }) {
  const services = useServices();
  const { store } = useSession();
  const { name, source, image, content } = useProject();
  const padding = useContentPadding();
  const [hasFailed, setHasFailed] = useState(false);

  function startAnotherPanel() {
    return createProject(store, {
      name: limitProjectName(name, " (another panel)"),
      source,
      image,
      content: createEmptyContent(content.dataKind, services.generateId()),
    }).then(
      (id) => {
        router.dismissTo("/");
        router.push({ pathname: "/project/[id]/calibrate", params: { id } });
      },
      () => setHasFailed(true),
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Recalibrate" />
      <ScrollView contentContainerStyle={[padding, { gap: 12, paddingVertical: 8 }]}>
        <Text color="secondaryText" style={{ paddingHorizontal: 4 }}>
          This chart already has data. What would you like to do?
        </Text>
        {hasFailed && (
          <Notice
            tone="error"
            message="Couldn’t save the new project. Free up some storage and try again."
          />
        )}
        <ListCard>
          <ListRow
            title="Correct the calibration"
            subtitle="Keeps your points and updates their values. You can undo it."
            leading={<IconTile icon="calibrate" />}
            trailing={<DisclosureIcon />}
            onPress={onCorrect}
          />
          <ListRow
            title="Another panel or axis"
            subtitle="Starts a new project on the same picture. This one stays as it is."
            leading={<IconTile icon="duplicate" />}
            trailing={<DisclosureIcon />}
            onPress={startAnotherPanel}
          />
        </ListCard>
      </ScrollView>
    </Screen>
  );
}
