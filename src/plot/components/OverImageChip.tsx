import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";

export function OverImageChip({
  isSelected,
  onPress,
}: {
  isSelected: boolean;
  onPress: () => void;
}) {
  return (
    <Chip
      title="Over image"
      leading={<Icon name="image" size={16} />}
      isSelected={isSelected}
      onPress={onPress}
      style={{ marginLeft: "auto" }}
    />
  );
}
