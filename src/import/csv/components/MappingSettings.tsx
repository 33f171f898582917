import { setDatasetKind } from "@/csv/read/editMapping";
import type { CsvMapping, DatasetKind, DateOrder, Delimiter } from "@/csv/types";
import {
  changeMapping,
  changeTableOptions,
  type CsvImportStore,
} from "@/import/csv/csvImportStore";
import { useCsvImportState } from "@/import/csv/hooks/useCsvImport";
import type { DecimalSeparator } from "@/numbers/parseDecimal";
import { getChartName } from "@/projects/descriptions";
import { ListCard } from "@/ui/Card";
import { PickerRow } from "@/ui/PickerRow";
import type { Option } from "@/ui/SegmentedControl";
import { SwitchRow } from "@/ui/SwitchRow";

const DELIMITER_OPTIONS: Option<Delimiter | undefined>[] = [
  { value: ",", label: "Comma" },
  { value: ";", label: "Semicolon" },
  { value: "\t", label: "Tab" },
  { value: " ", label: "Space" },
];

const DECIMAL_SEPARATOR_OPTIONS: Option<DecimalSeparator | undefined>[] = [
  { value: undefined, label: "Automatic" },
  { value: ".", label: "Point (1.5)" },
  { value: ",", label: "Comma (1,5)" },
];

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: "dayFirst", label: "Day first" },
  { value: "monthFirst", label: "Month first" },
  { value: "yearFirst", label: "Year first" },
];

const KIND_OPTIONS = (["points", "bins", "categories", "slices"] as const).map(
  (kind): Option<DatasetKind> => ({ value: kind, label: getChartName(kind) }),
);

export function MappingSettings({ store }: { store: CsvImportStore }) {
  const { table, tableOptions, mapping, result } = useCsvImportState(store);

  function updateMapping(changes: Partial<CsvMapping>) {
    if (mapping) void changeMapping(store, { ...mapping, ...changes });
  }

  const delimiterRow = (
    <PickerRow
      title="Delimiter"
      options={DELIMITER_OPTIONS}
      value={tableOptions.delimiter ?? table?.delimiter}
      onChange={(delimiter) => void changeTableOptions(store, { delimiter })}
    />
  );
  if (!table || !mapping) return <ListCard>{delimiterRow}</ListCard>;
  return (
    <ListCard>
      {delimiterRow}
      <SwitchRow
        title="First row is a header"
        value={tableOptions.hasHeader ?? table.hasHeader}
        onChange={(hasHeader) => void changeTableOptions(store, { hasHeader })}
      />
      <PickerRow
        title="Decimal separator"
        options={DECIMAL_SEPARATOR_OPTIONS}
        value={mapping.decimalSeparator}
        onChange={(decimalSeparator) => updateMapping({ decimalSeparator })}
      />
      <PickerRow
        title="Chart type"
        options={KIND_OPTIONS}
        value={mapping.kind}
        onChange={(kind) => updateMapping(setDatasetKind(mapping, table, kind))}
      />
      {result?.guessedDateOrder && (
        <PickerRow
          title="Date order"
          options={DATE_ORDER_OPTIONS}
          value={mapping.dateOrder ?? result.guessedDateOrder}
          onChange={(dateOrder) => updateMapping({ dateOrder })}
        />
      )}
      {result?.hasSummaryRows && (
        <SwitchRow
          title="Skip totals and averages"
          value={mapping.skipsSummaryRows}
          onChange={(skipsSummaryRows) => updateMapping({ skipsSummaryRows })}
        />
      )}
    </ListCard>
  );
}
