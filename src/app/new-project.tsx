import { ImportOptions } from "@/import/components/ImportOptions";
import { SheetScreen } from "@/ui/SheetScreen";

export default function NewProjectRoute() {
  return (
    <SheetScreen title="New project">
      <ImportOptions isInSheet />
    </SheetScreen>
  );
}
