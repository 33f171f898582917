import type { ImportStore } from "@/import/importStore";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [ImportStoreContext, useImportStore] =
  createRequiredContext<ImportStore>("ImportStoreContext");
