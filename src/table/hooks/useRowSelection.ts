import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import type { DataPoint } from "@/projects/types";

export interface RowSelection {
  /** Null outside selection mode. */
  readonly ids: ReadonlySet<number> | null;
  /** The selected rows that still exist, in table order. */
  readonly points: readonly DataPoint[];
  /** Enters selection mode, or replaces the selection. */
  select(points: readonly DataPoint[]): void;
  toggle(point: DataPoint): void;
  close(): void;
}

export function useRowSelection(allPoints: readonly DataPoint[]): RowSelection {
  const [ids, setIds] = useState<ReadonlySet<number> | null>(null);
  const isSelecting = useIsFocused() && ids !== null;

  // Android's Back ends the selection before it leaves the screen.
  useEffect(() => {
    if (!isSelecting || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

  return {
    ids,
    points: ids ? allPoints.filter(({ id }) => ids.has(id)) : [],
    select: (points) => setIds(new Set(points.map(({ id }) => id))),
    toggle: ({ id }) =>
      setIds((currentIds) => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      }),
    close: () => setIds(null),
  };
}
