import { useState } from "react";

import { PredictionSheet, type PredictionProps } from "@/fit-results/components/PredictionSheet";
import { Card } from "@/ui/Card";
import { DisclosureIcon, ListRow } from "@/ui/ListRow";

/** The field is in a sheet of its own, which keeps it and its result above the keyboard. */
export function PredictionRow(props: PredictionProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <ListRow
        title="Read from the curve"
        subtitle="y at any x, or x at any y"
        trailing={<DisclosureIcon />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PredictionSheet {...props} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
