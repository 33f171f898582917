import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";

interface ConfirmFormProps {
  message: string;
  confirmTitle: string;
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** The content of a `ModalSheet` that confirms a destructive action. */
export function ConfirmForm({ message, confirmTitle, onConfirm, onCancel }: ConfirmFormProps) {
  return (
    <>
      <Text color="secondaryText" style={{ paddingHorizontal: 4 }}>
        {message}
      </Text>
      <Button title={confirmTitle} variant="destructive" onPress={onConfirm} />
      <Button title="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}
