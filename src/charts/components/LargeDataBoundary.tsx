import { useDeferredValue, type ReactNode } from "react";

import { countPoints } from "@/projects/content";
import { useIsHashing } from "@/projects/fits/useIsHashing";
import { useProject } from "@/projects/hooks/useSession";
import { LoadingState } from "@/ui/EmptyState";

/** From about this many points, preparing a chart would delay the response to a tap. */
const LARGE_POINT_COUNT = 10_000;

/** In a large project, shows a spinner at once and renders `children` in the background. */
export function LargeDataBoundary({ children }: { children: ReactNode }) {
  const isLarge = countPoints(useProject().content) >= LARGE_POINT_COUNT;
  const isHashing = useIsHashing();
  const isPending = useDeferredValue(isHashing, isLarge);
  return isHashing || isPending ? <LoadingState message="Preparing the data…" /> : children;
}
