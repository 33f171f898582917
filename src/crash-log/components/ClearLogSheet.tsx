import { clearCrashLog } from "@/crash-log/crashLog";
import { useCrashLog } from "@/crash-log/hooks/useCrashLog";
import { ConfirmForm } from "@/ui/ConfirmForm";
import { ModalSheet } from "@/ui/ModalSheet";
import { useShowToast } from "@/ui/Toast";

export function ClearLogSheet({ onClose }: { onClose: () => void }) {
  const log = useCrashLog();
  const showToast = useShowToast();

  function clearLog() {
    try {
      clearCrashLog(log);
    } catch {
      showToast("The log couldn’t be cleared. Try again.");
    }
    onClose();
  }

  return (
    <ModalSheet title="Clear the crash log?" onClose={onClose}>
      <ConfirmForm
        message="Every report is deleted. Your projects aren’t affected."
        confirmTitle="Clear"
        onConfirm={clearLog}
        onCancel={onClose}
      />
    </ModalSheet>
  );
}
