import { useState } from "react";

import { PredictionSheet } from "@/fit-results/components/PredictionSheet";
import type { FitResult } from "@/fitting/types";
import { Card } from "@/ui/Card";
import { DisclosureIcon, ListRow } from "@/ui/ListRow";

/** The field is in a sheet of its own, which keeps it and its result above the keyboard. */
export function PredictionRow({ fit, hasErrors }: { fit: FitResult; hasErrors: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <ListRow
        title="Read from the curve"
        subtitle="y at any x, or x at any y"
        trailing={<DisclosureIcon />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PredictionSheet fit={fit} hasErrors={hasErrors} onClose={() => setIsOpen(false)} />
      )}
    </Card>
  );
}
