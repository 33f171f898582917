import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { usePreferences } from "@/preferences/usePreferences";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import { measureCells } from "@/table/cellLengths";
import { computeTableLayout, type TableLayout } from "@/table/tableLayout";
import { useContentPadding, usePaneWidth } from "@/ui/useContentPadding";

export function useTableLayout(): TableLayout {
  const { content } = useProject();
  const { points } = useActiveSeries();
  const { decimals } = usePreferences();
  const { fontScale } = useWindowDimensions();
  const availableWidth = usePaneWidth() - 2 * useContentPadding().paddingHorizontal;
  const [lengths, setLengths] = useState(() => measureCells(content, points, decimals));
  if (lengths.content !== content || lengths.decimals !== decimals) {
    setLengths(measureCells(content, points, decimals, lengths));
  }
  return computeTableLayout(lengths, availableWidth, fontScale);
}
