import { HomeScreen } from "@/home/components/HomeScreen";
import { ImportOptions } from "@/import/components/ImportOptions";
import { usePendingImageRecovery } from "@/import/hooks/usePendingImageRecovery";
import { SyncBadge } from "@/sync/components/SyncBadge";
import { SyncNotice } from "@/sync/components/SyncNotice";

export default function HomeRoute() {
  usePendingImageRecovery();
  return (
    <HomeScreen
      notice={<SyncNotice isBlockingOnly style={{ marginBottom: 12 }} />}
      importOptions={<ImportOptions />}
      Badge={SyncBadge}
    />
  );
}
