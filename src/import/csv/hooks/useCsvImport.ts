import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import {
  cancelReading,
  createCsvImportStore,
  readFile,
  type CsvImportState,
  type CsvImportStore,
} from "@/import/csv/csvImportStore";
import type { PickedDocument } from "@/services/documentPicker";

/** Starts to read `document`, and cancels when the component unmounts. */
export function useCsvImportStore(document: PickedDocument): CsvImportStore {
  const [store, setStore] = useState(() => createCsvImportStore(document));
  if (store.document !== document) setStore(createCsvImportStore(document));

  useEffect(() => {
    void readFile(store);
    return () => cancelReading(store);
  }, [store]);

  return store;
}

export function useCsvImportState(store: CsvImportStore): Readonly<CsvImportState> {
  return useSnapshot(store.state) as CsvImportState;
}
