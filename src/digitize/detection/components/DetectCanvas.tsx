import { getChartArea } from "@/canvas/chartArea";
import { ImageCanvas } from "@/canvas/components/ImageCanvas";
import { createDataOverlay } from "@/canvas/dataOverlay";
import type { CanvasInsets, CanvasLayer } from "@/canvas/types";
import { addProposals } from "@/digitize/detection/addProposals";
import type { Detection } from "@/digitize/detection/hooks/useDetection";
import { type GroupReview, listProposals } from "@/digitize/detection/review";
import { findProposalAt, toggleProposal } from "@/digitize/detection/toggleProposal";
import type { Pixel } from "@/geometry/types";
import type { ProjectContent, ProjectImage } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { imageTheme } from "@/ui/theme";
import { useShowToast } from "@/ui/Toast";

/** In points. Smaller than a handle's reach, so that a missed marker nearby can be tapped. */
const PROPOSAL_TOUCH_RADIUS = 14;
const OMITTED_MARK_RADIUS = 5;

function listAreaOutline([first, second]: readonly [Pixel, Pixel]): Pixel[] {
  return [first, { px: second.px, py: first.py }, second, { px: first.px, py: second.py }, first];
}

interface DetectCanvasProps {
  image: ProjectImage;
  content: ProjectContent;
  insets: CanvasInsets;
  detection: Detection;
  reviews: readonly GroupReview[];
  /** Shows the handles of the ignored area. */
  isAdjusting: boolean;
}

/** Draws the searched area, the project as it would be after adding, and what is left out. */
export function DetectCanvas(props: DetectCanvasProps) {
  const { image, content, insets, detection, reviews, isAdjusting } = props;
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { ignoredArea, seeds } = detection.settings;
  const { layers, labels } = createDataOverlay(addProposals(content, reviews, ({ id }) => id));
  const color = imageTheme.secondaryText;
  const omittedPixels = listProposals(reviews, "omitted");
  const reviewLayers: CanvasLayer[] = [
    {
      kind: "lines",
      lines: [detection.searchOutline],
      color: imageTheme.accent,
      width: 1.5,
      dashPattern: "4 5",
    },
    { kind: "marks", pixels: omittedPixels, shape: "cross", radius: OMITTED_MARK_RADIUS, color },
    {
      kind: "lines",
      lines: ignoredArea ? [listAreaOutline(ignoredArea)] : [],
      color,
      width: 1.5,
      fillOpacity: 0.25,
    },
  ];

  function handleTap(pixel: Pixel, pixelsPerPoint: number) {
    if (detection.isRunning) return;
    const hit = findProposalAt(content, reviews, pixel, PROPOSAL_TOUCH_RADIUS * pixelsPerPoint);
    haptics.playTick();
    if (hit?.proposal.status === "existing") {
      showToast("That one is already in your project.");
    } else if (hit) {
      detection.replaceGroup(hit.groupIndex, toggleProposal(reviews[hit.groupIndex], hit.proposal));
    } else if (content.dataKind === "points") {
      detection.changeSettings({ seeds: [...seeds, pixel] });
    } else {
      showToast("You can add anything that was missed by hand afterwards.");
    }
  }

  function moveAreaCorner(cornerIndex: number, pixel: Pixel) {
    if (!ignoredArea) return;
    const [first, second] = ignoredArea;
    detection.changeSettings({ ignoredArea: cornerIndex === 0 ? [pixel, second] : [first, pixel] });
  }

  return (
    <ImageCanvas
      image={image}
      insets={insets}
      label="Chart image with the proposed data"
      initialArea={getChartArea(content.calibration, image)}
      layers={[...reviewLayers, ...layers]}
      labels={labels}
      handles={
        isAdjusting
          ? ignoredArea?.map((corner) => ({ ...corner, color: imageTheme.accent }))
          : undefined
      }
      onTap={handleTap}
      onHandleMove={moveAreaCorner}
    />
  );
}
