import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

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
      <ScrollView style={styles.noticeArea}>
        <SyncNotice style={styles.notice} />
      </ScrollView>
      <NativeForm sections={[syncSection, numbersSection, crashLogSection, aboutSection]} />
      {isClearingLog && <ClearLogSheet onClose={() => setIsClearingLog(false)} />}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  // A message from Google can be long enough to push the form off a small screen.
  noticeArea: { flexGrow: 0, maxHeight: "35%" },
  notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
});
