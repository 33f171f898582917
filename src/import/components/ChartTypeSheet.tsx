import { Redirect, router } from "expo-router";
import { useState } from "react";
import { useSnapshot } from "valtio";

import { useImageAnalysis } from "@/canvas/hooks/useImageAnalysis";
import { useImportStore } from "@/import/hooks/useImportStore";
import type { ImageDraft } from "@/import/importStore";
import { createEmptyContent, getChartType } from "@/projects/content";
import { useProjectStore } from "@/projects/hooks/useProjectStore";
import { createProject } from "@/projects/projectActions";
import type { DataKind } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { ListCard } from "@/ui/Card";
import type { IconName } from "@/ui/Icon";
import { DisclosureIcon, IconTile, ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { SheetScreen } from "@/ui/SheetScreen";
import { Text } from "@/ui/Text";

const CHOICES: readonly { dataKind: DataKind; icon: IconName; title: string; subtitle: string }[] =
  [
    { dataKind: "points", icon: "scatterChart", title: "Scatter", subtitle: "Points or curves" },
    { dataKind: "bins", icon: "barChart", title: "Histogram", subtitle: "Bins or categories" },
    { dataKind: "slices", icon: "pieChart", title: "Pie", subtitle: "A pie or a donut" },
  ];

export function ChartTypeSheet() {
  const { draft } = useSnapshot(useImportStore().state);
  if (!draft) return <Redirect href="/" />;
  return (
    <SheetScreen title="Chart type" subtitle="What kind of chart is this?">
      <ChartTypeChoices draft={draft} />
    </SheetScreen>
  );
}

function ChartTypeChoices({ draft }: { draft: ImageDraft }) {
  const services = useServices();
  const projects = useProjectStore();
  const [status, setStatus] = useState<"idle" | "saving" | "failed">("idle");
  const likelyChartType = useImageAnalysis(draft.image)?.likelyChartType;

  function startProject(dataKind: DataKind) {
    if (status === "saving") return;
    setStatus("saving");
    const content = createEmptyContent(dataKind, services.generateId());
    return createProject(projects, { ...draft, content }).then(
      (id) => {
        router.dismissTo("/");
        router.push({ pathname: "/project/[id]/calibrate", params: { id } });
      },
      () => setStatus("failed"),
    );
  }

  return (
    <>
      {status === "failed" && (
        <Notice
          tone="error"
          message="Couldn’t save the project. Free up some storage and try again."
        />
      )}
      <ListCard>
        {CHOICES.map(({ dataKind, icon, title, subtitle }) => {
          const isLikely = getChartType(dataKind) === likelyChartType;
          return (
            <ListRow
              key={dataKind}
              title={title}
              subtitle={subtitle}
              aria-selected={isLikely}
              leading={<IconTile icon={icon} isFilled={isLikely} />}
              trailing={
                <>
                  {isLikely && (
                    <Text
                      variant="callout"
                      weight="semibold"
                      color="accent"
                      maxFontSizeMultiplier={1}
                    >
                      Suggested
                    </Text>
                  )}
                  <DisclosureIcon />
                </>
              }
              onPress={() => startProject(dataKind)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
