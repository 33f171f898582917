import { useState } from "react";

import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { OptionSheet } from "@/ui/OptionSheet";
import type { Option } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { TOOLBAR_FONT_SCALE } from "@/ui/theme";

interface PickerRowProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens the list of options. */
export function PickerRow<Value>(props: PickerRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <ListRow
        title={props.title}
        aria-label={`${props.title}, ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        trailing={
          <>
            <Text
              color="secondaryText"
              numberOfLines={2}
              maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
              style={{ maxWidth: "50%", textAlign: "right" }}
            >
              {selectedLabel}
            </Text>
            <Icon name="chevronUpDown" size={18} color="secondaryText" />
          </>
        }
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
