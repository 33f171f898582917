import { useState } from "react";
import { useSnapshot } from "valtio";

import { shareCrashLog } from "@/crash-log/crashLog";
import { useCrashLog } from "@/crash-log/hooks/useCrashLog";
import { updatePreferences } from "@/preferences/preferencesStore";
import { usePreferences } from "@/preferences/usePreferences";
import type { FormSection } from "@/ui/NativeForm";
import { FormButton, FormSwitch, FormValue } from "@/ui/NativeFormRows";
import { useShowToast } from "@/ui/Toast";

export function useCrashLogSection(onRequestClear: () => void): FormSection {
  const log = useCrashLog();
  const { reportCount } = useSnapshot(log.state);
  const { isCrashReportingEnabled } = usePreferences();
  const [isSharing, setIsSharing] = useState(false);
  const showToast = useShowToast();

  async function shareLog() {
    setIsSharing(true);
    await shareCrashLog(log).catch(() => showToast("The log couldn’t be shared. Try again."));
    setIsSharing(false);
  }

  const hasReports = reportCount > 0;
  return {
    title: "Crash Reporting",
    footer:
      "The log stays on this device unless you share it. It says where in the app an error happened, and holds none of your data.",
    rows: [
      <FormSwitch
        key="switch"
        title="Keep a crash log"
        value={isCrashReportingEnabled}
        onChange={(isEnabled) =>
          updatePreferences(log.preferences, { isCrashReportingEnabled: isEnabled })
        }
      />,
      <FormValue key="count" title="Reports" value={hasReports ? String(reportCount) : "None"} />,
      hasReports && (
        <FormButton key="share" title="Share log" isDisabled={isSharing} onPress={shareLog} />
      ),
      hasReports && (
        <FormButton key="clear" title="Clear log" color="error" onPress={onRequestClear} />
      ),
    ],
  };
}
