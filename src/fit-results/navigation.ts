import { router } from "expo-router";

export function openCatalog(projectId: string): void {
  router.push({ pathname: "/project/[id]/models", params: { id: projectId } });
}

/** Opens the fit of `modelId` to the active series. */
export function openModelDetail(projectId: string, modelId: string): void {
  router.push({ pathname: "/project/[id]/fit/[modelId]", params: { id: projectId, modelId } });
}

export function openCurveExport(projectId: string, seriesId: string, modelId: string): void {
  router.push({ pathname: "/project/[id]/export", params: { id: projectId, seriesId, modelId } });
}
