import { useDeferredValue, useState } from "react";
import { SectionList, StyleSheet, useWindowDimensions, View } from "react-native";

import { CardSegment } from "@/fit-results/components/CardSegment";
import { FitBar } from "@/fit-results/components/FitBar";
import { ModelRow } from "@/fit-results/components/ModelRow";
import { RunNotice } from "@/fit-results/components/RunNotice";
import { useFitBlocker } from "@/fit-results/hooks/useFitBlocker";
import { useFitRun } from "@/fit-results/hooks/useFitRun";
import { useSingleFit } from "@/fit-results/hooks/useSingleFit";
import { openModelDetail } from "@/fit-results/navigation";
import { MODEL_FAMILIES, searchModels } from "@/fitting/catalog";
import { useFitList } from "@/projects/fits/useFitList";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { SearchField } from "@/ui/SearchField";
import { Text } from "@/ui/Text";
import { useKeyboardHeight } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";
import { SaveFailureNotice } from "@/workspace/components/SaveFailureNotice";
import { returnToView } from "@/workspace/projectViews";

function getFamilyModelIds(familyId: string): string[] {
  const models = MODEL_FAMILIES.find(({ id }) => id === familyId)?.models ?? [];
  return models.map(({ id }) => id);
}

/** The Fit Catalog: every model by family, to fit to the active series. */
export function CatalogScreen() {
  const { id: projectId, content } = useProject();
  const series = useActiveSeries();
  const [query, setQuery] = useState("");
  const families = searchModels(useDeferredValue(query));
  const entries = useFitList(series);
  const isBlocked = useFitBlocker(series) !== null;
  const { run, startRun } = useFitRun();
  const { startFit } = useSingleFit();
  const padding = useContentPadding();
  const rowWidth = useWindowDimensions().width - 2 * padding.paddingHorizontal;
  const keyboardHeight = useKeyboardHeight();
  const entriesByModelId = new Map(entries.map((entry) => [entry.fit.modelId, entry]));

  function openModel(modelId: string, needsFit: boolean) {
    if (needsFit) void startFit(series, modelId);
    openModelDetail(projectId, modelId);
  }

  return (
    <Screen>
      <ScreenHeader title={content.series.length > 1 ? `Models for ${series.name}` : "Models"} />
      <SaveFailureNotice />
      <View style={[styles.search, padding]}>
        <SearchField placeholder="Search by name or field" value={query} onChangeText={setQuery} />
      </View>
      <SectionList
        sections={families.map(({ id, name, models }) => ({ key: id, name, data: models }))}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => (
          <View style={styles.familyHeader}>
            <Text
              role="heading"
              variant="headline"
              maxFontSizeMultiplier={1.4}
              style={styles.familyName}
            >
              {section.name}
            </Text>
            <Button
              title="Fit all in family"
              aria-label={`Fit all in family ${section.name}`}
              variant="plain"
              isCompact
              disabled={isBlocked || run !== undefined}
              onPress={() => void startRun(series, getFamilyModelIds(section.key))}
              style={styles.familyButton}
            />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ModelRow
              modelId={item.id}
              fit={entriesByModelId.get(item.id)?.fit}
              isStale={entriesByModelId.get(item.id)?.isStale ?? false}
              isDisabled={isBlocked}
              width={rowWidth}
              onPress={openModel}
            />
          </CardSegment>
        )}
        ListHeaderComponent={<RunNotice series={series} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No models found"
            message="Try another name, such as Gaussian, or a shape, such as decay."
          />
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={9}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { paddingBottom: keyboardHeight + 8 }]}
      />
      {keyboardHeight === 0 && (
        <View style={padding}>
          <FitBar series={series} isDisabled={isBlocked}>
            {entries.length > 0 && (
              <Button
                title="Results"
                variant="floating"
                onPress={() => returnToView(projectId, "fit")}
              />
            )}
          </FitBar>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 8 },
  familyHeader: { flexDirection: "row", alignItems: "center", gap: 8, paddingTop: 8 },
  familyName: { flex: 1, paddingLeft: 4, paddingVertical: 6 },
  familyButton: { paddingHorizontal: 4, maxWidth: "50%" },
});
