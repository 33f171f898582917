import { describeNoEffect, type DetectionRequest } from "@/digitize/detection/runDetection";
import type { ProposalGroup } from "@/digitize/detection/types";

function createGroup(style: ProposalGroup["style"], pointCount: number): ProposalGroup {
  const proposals = Array.from({ length: pointCount }, (_, index) => ({ px: index, py: 0 }));
  return { style, proposals, size: 2, isIncluded: true, chosenStyle: null, omissions: [] };
}

function createSeedRequest(groups: ProposalGroup[]): DetectionRequest {
  const settings = { sensitivity: 0.5, ignoredArea: null, seeds: [] };
  return {
    settings: { ...settings, seeds: [{ px: 5, py: 5 }] },
    previous: { input: null, settings, groups },
  };
}

describe("describeNoEffect", () => {
  it("reports a seed that only changes how densely a curve is traced", () => {
    const request = createSeedRequest([createGroup("curve", 500)]);

    expect(describeNoEffect(request, [createGroup("curve", 503)])).toMatch(/^Nothing new/);
  });

  it("accepts a seed that adds one marker beside a long curve", () => {
    const curve = createGroup("curve", 500);
    const request = createSeedRequest([curve, createGroup("markers", 8)]);

    expect(describeNoEffect(request, [curve, createGroup("markers", 9)])).toBeNull();
  });

  it("accepts a seed that splits one series into two", () => {
    const request = createSeedRequest([createGroup("markers", 8)]);
    const halves = [createGroup("markers", 4), createGroup("markers", 4)];

    expect(describeNoEffect(request, halves)).toBeNull();
  });
});
