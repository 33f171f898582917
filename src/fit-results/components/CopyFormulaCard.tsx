import { formatPythonFormula, formatSpreadsheetFormula } from "@/fitting/copyFormula";
import type { FitResult } from "@/fitting/types";
import { useServices } from "@/services/useServices";
import { ListCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { useShowToast } from "@/ui/Toast";

const FORMS = [
  {
    title: "For a spreadsheet",
    subtitle: "Full precision, with x in cell A2",
    name: "Spreadsheet formula",
    formatFormula: formatSpreadsheetFormula,
  },
  {
    title: "For Python",
    subtitle: "Full precision, as a NumPy function",
    name: "Python formula",
    formatFormula: formatPythonFormula,
  },
];

/** Copies the formula of a converged fit, with its parameters at full precision. */
export function CopyFormulaCard({ fit }: { fit: FitResult }) {
  const services = useServices();
  const showToast = useShowToast();
  return (
    <ListCard>
      {FORMS.map(({ title, subtitle, name, formatFormula }) => (
        <ListRow
          key={name}
          title={title}
          subtitle={subtitle}
          aria-label={`Copy formula ${title.replace("For", "for")}`}
          trailing={<Icon name="copy" color="accent" />}
          onPress={() =>
            services.copyText(formatFormula(fit)).then(
              () => showToast(`${name} copied`),
              () => showToast("Couldn’t copy the formula. Try again."),
            )
          }
        />
      ))}
    </ListCard>
  );
}
