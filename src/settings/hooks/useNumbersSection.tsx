import { formatNumber } from "@/numbers/formatNumber";
import { MAX_DECIMALS, MIN_DECIMALS, updatePreferences } from "@/preferences/preferencesStore";
import { usePreferences, usePreferencesStore } from "@/preferences/usePreferences";
import type { FormSection } from "@/ui/NativeForm";
import { FormPicker, FormValue } from "@/ui/NativeFormRows";

const SMALL_EXAMPLE = Math.PI * 1e-8;

const DECIMALS_OPTIONS = Array.from({ length: MAX_DECIMALS - MIN_DECIMALS + 1 }, (_, index) => ({
  value: MIN_DECIMALS + index,
  label: String(MIN_DECIMALS + index),
}));

export function useNumbersSection(): FormSection {
  const store = usePreferencesStore();
  const { decimals } = usePreferences();
  return {
    title: "Numbers",
    footer: `For tables, readouts and exports. Very small numbers keep their digits: ${formatNumber(SMALL_EXAMPLE, decimals)}.`,
    rows: [
      <FormPicker
        key="decimals"
        title="Decimals"
        options={DECIMALS_OPTIONS}
        value={decimals}
        onChange={(value) => updatePreferences(store, { decimals: value })}
      />,
      <FormValue key="example" title="Example" value={formatNumber(Math.PI, decimals)} />,
    ],
  };
}
