import { useState } from "react";

import { ClearLogSheet } from "@/crash-log/components/ClearLogSheet";
import { useCrashLogSection } from "@/crash-log/hooks/useCrashLogSection";
import { useAboutSection } from "@/settings/hooks/useAboutSection";
import { useNumbersSection } from "@/settings/hooks/useNumbersSection";
import { SyncNotice } from "@/sync/components/SyncNotice";
import { useSyncSection } from "@/sync/hooks/useSyncSection";
import { NativeForm } from "@/ui/NativeForm";
import { SheetScreen } from "@/ui/SheetScreen";
import { SCREEN_MARGIN } from "@/ui/theme";

export default function SettingsRoute() {
  const [isClearingLog, setIsClearingLog] = useState(false);
  const syncSection = useSyncSection();
  const numbersSection = useNumbersSection();
  const crashLogSection = useCrashLogSection(() => setIsClearingLog(true));
  const aboutSection = useAboutSection();
  return (
    <SheetScreen title="Settings" isScrollable={false}>
      <SyncNotice style={{ marginHorizontal: SCREEN_MARGIN, marginBottom: 4 }} />
      <NativeForm sections={[syncSection, numbersSection, crashLogSection, aboutSection]} />
      {isClearingLog && <ClearLogSheet onClose={() => setIsClearingLog(false)} />}
    </SheetScreen>
  );
}
