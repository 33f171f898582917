import { useState } from "react";

import { isFittableKind } from "@/projects/fits/fitSelection";
import { useProject, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import { MAX_NAME_LENGTH } from "@/projects/types";
import { Button } from "@/ui/Button";
import { ModalSheet } from "@/ui/ModalSheet";
import { TextField } from "@/ui/TextField";

export function AxisTitlesSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { dataKind, xAxis, yAxis } = useProject().content;
  const [xText, setXText] = useState(xAxis.title);
  const [yText, setYText] = useState(yAxis.title);
  const [xLabel, yLabel] = isFittableKind(dataKind) ? ["X axis", "Y axis"] : ["Labels", "Values"];

  function saveTitles() {
    onClose();
    const [xTitle, yTitle] = [xText.trim(), yText.trim()];
    if (xTitle === xAxis.title && yTitle === yAxis.title) return;
    editContent(session, (content) => ({
      ...content,
      xAxis: { ...content.xAxis, title: xTitle },
      yAxis: { ...content.yAxis, title: yTitle },
    }));
  }

  const fieldProps = { placeholder: "Name and unit", maxLength: MAX_NAME_LENGTH };
  return (
    <ModalSheet title="Axis titles" onClose={onClose}>
      <TextField {...fieldProps} label={xLabel} value={xText} onChangeText={setXText} />
      <TextField {...fieldProps} label={yLabel} value={yText} onChangeText={setYText} />
      <Button title="Save" onPress={saveTitles} />
    </ModalSheet>
  );
}
