import { HomeScreen } from "@/home/components/HomeScreen";
import { ImportOptions } from "@/import/components/ImportOptions";
import { usePendingImageRecovery } from "@/import/hooks/usePendingImageRecovery";

export default function HomeRoute() {
  usePendingImageRecovery();
  return <HomeScreen importOptions={<ImportOptions />} Badge={() => null} />;
}
