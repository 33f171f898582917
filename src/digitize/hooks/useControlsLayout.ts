import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { CanvasInsets } from "@/canvas/types";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { SCREEN_MARGIN } from "@/ui/theme";
import { useContentPadding, usePaneWidth } from "@/ui/useContentPadding";
import { useIsShortWindow } from "@/ui/useIsShortWindow";

const SIDE_COLUMN_WIDTH = 320;
const MAX_COLUMN_WIDTH = 480;

/** Places the column of floating controls, which covers the given heights of the canvas. */
export function useControlsLayout(topHeight: number, bottomHeight: number) {
  const safeArea = useSafeAreaInsets();
  const paneWidth = usePaneWidth();
  const top = useHeaderHeight();
  const bottom = Math.max(safeArea.bottom + 4, SCREEN_MARGIN);
  const { paddingHorizontal } = useContentPadding(MAX_COLUMN_WIDTH);
  const isBeside = useIsShortWindow();
  const right = isBeside ? Math.max(safeArea.right, SCREEN_MARGIN) : paddingHorizontal;
  const width = isBeside ? SIDE_COLUMN_WIDTH : paneWidth - 2 * paddingHorizontal;
  const canvasInsets: CanvasInsets = isBeside
    ? { top, bottom, left: safeArea.left, right: right + width }
    : { top: top + topHeight, bottom: bottom + bottomHeight, left: 0, right: 0 };
  return { column: { top, right, bottom, width }, canvasInsets };
}
