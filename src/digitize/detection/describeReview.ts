import { type GroupReview, listProposals } from "@/digitize/detection/review";
import { describePointCount } from "@/projects/descriptions";
import type { DataKind } from "@/projects/types";

export interface PanelTexts {
  readonly title: string;
  readonly message: string;
}

const BAR_TEXTS = {
  review: "Tap a bar to leave it out, and again to take it back.",
  empty: "Raise the sensitivity under Adjust, or mark the bars by hand.",
};

const MESSAGES: Record<DataKind, { review: string; empty: string }> = {
  points: {
    review: "Tap a point to leave it out, or tap a marker or curve that was missed.",
    empty: "Tap one marker or curve on the image as an example, or raise the sensitivity.",
  },
  bins: BAR_TEXTS,
  categories: BAR_TEXTS,
  slices: {
    review: "Tap a line to leave it out, which joins its two slices.",
    empty:
      "Check that the outline lies on the pie’s rim, raise the sensitivity, or mark the slices by hand.",
  },
};

export function describeReview(reviews: readonly GroupReview[], dataKind: DataKind): PanelTexts {
  const foundCount = reviews.reduce((count, { proposals }) => count + proposals.length, 0);
  const existingCount = listProposals(reviews, "existing").length;
  const { review, empty } = MESSAGES[dataKind];
  if (foundCount === 0) return { title: "Nothing found", message: empty };
  if (existingCount === foundCount) {
    return {
      title: "Nothing new",
      message: "Everything that was found is already in your project.",
    };
  }
  const title = `Found ${describePointCount(foundCount, dataKind)}`;
  if (existingCount === 0) return { title, message: review };
  return { title, message: `You already have ${existingCount} of them. ${review}` };
}
