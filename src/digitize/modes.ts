import type { DataKind } from "@/projects/types";

export type DigitizeMode = "add" | "move" | "delete";

export const MODE_INSTRUCTIONS: Record<DataKind, Record<DigitizeMode, string>> = {
  points: {
    add: "Tap each data point.",
    move: "Drag a point, or tap it to nudge it.",
    delete: "Tap a point to delete it.",
  },
  bins: {
    add: "Tap the two top corners of a bar.",
    move: "Drag a corner, or tap it to nudge it.",
    delete: "Tap a bar to delete it.",
  },
  categories: {
    add: "Tap the end of each bar.",
    move: "Drag a mark, or tap it to nudge it.",
    delete: "Tap a bar’s mark to delete it.",
  },
  slices: {
    add: "Tap each line between slices.",
    move: "Drag a ring on the rim, or tap it.",
    delete: "Tap a line to join its two slices.",
  },
};

export const SECOND_CORNER_INSTRUCTION = "Now tap the bar’s other corner.";
