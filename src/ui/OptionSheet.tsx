import { ListCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { ModalSheet } from "@/ui/ModalSheet";
import type { Option } from "@/ui/SegmentedControl";

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice, which closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <ListCard role="radiogroup">
        {options.map((option, index) => (
          <ListRow
            key={index}
            title={option.label}
            role="radio"
            aria-checked={option.value === value}
            trailing={option.value === value && <Icon name="check" color="accent" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
