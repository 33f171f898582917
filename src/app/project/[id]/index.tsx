import { DigitizeView } from "@/digitize/components/DigitizeView";
import { FitView } from "@/fit-results/components/FitView";
import { StaleCurveNotice } from "@/fit-results/components/StaleCurveNotice";
import { PlotView } from "@/plot/components/PlotView";
import { useReplacementToast } from "@/sync/hooks/useReplacementToast";
import { TableView } from "@/table/components/TableView";
import { ProjectGate } from "@/workspace/components/ProjectGate";
import { ProjectScreen } from "@/workspace/components/ProjectScreen";

export default function ProjectRoute() {
  useReplacementToast();
  return (
    <ProjectGate>
      <ProjectScreen
        views={{
          image: <DigitizeView />,
          table: <TableView />,
          plot: <PlotView renderStaleNotice={(series) => <StaleCurveNotice series={series} />} />,
          fit: <FitView />,
        }}
      />
    </ProjectGate>
  );
}
