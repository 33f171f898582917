/**
 * One picked file on its way to a project. Each change of the user's choices cancels the work in
 * progress and repeats only the stages that the change affects.
 */
import { proxy, ref } from "valtio/vanilla";

import { buildDataset, type ImportResult } from "@/csv/read/buildDataset";
import { decodeText } from "@/csv/read/decodeText";
import { detectMapping } from "@/csv/read/detectMapping";
import { readPreview } from "@/csv/read/readPreview";
import { readTable } from "@/csv/read/readTable";
import { assertByteCount, CsvRefusalError } from "@/csv/read/refusal";
import type { CsvMapping, CsvTable, TableOptions } from "@/csv/types";
import type { PickedDocument } from "@/services/documentPicker";
import { runTask } from "@/tasks/runTask";
import { scaleProgress, type Task } from "@/tasks/task";

const DECODED_PROGRESS = 0.2;
const SPLIT_PROGRESS = 0.6;
/** Progress is published in steps of this size, which bounds the number of renders. */
const PROGRESS_STEP = 0.02;

export interface CsvImportState {
  tableOptions: TableOptions;
  /** The leading rows at first, and then the whole file. */
  table: CsvTable | null;
  mapping: CsvMapping | null;
  /** While `isReading`, this is the result of the previous choices. */
  result: ImportResult | null;
  refusal: Pick<CsvRefusalError, "title" | "remedy"> | null;
  isReading: boolean;
  progress: number;
}

export interface CsvImportStore {
  readonly document: PickedDocument;
  readonly state: CsvImportState;
  /** The picker's copy is deleted after one read, so the read is shared. */
  bytes: Promise<Uint8Array> | null;
  text: string | null;
  completeTable: CsvTable | null;
  userMapping: CsvMapping | null;
  abortController: AbortController | null;
}

export function createCsvImportStore(document: PickedDocument): CsvImportStore {
  return {
    document,
    state: proxy<CsvImportState>({
      tableOptions: {},
      table: null,
      mapping: null,
      result: null,
      refusal: null,
      isReading: true,
      progress: 0,
    }),
    bytes: null,
    text: null,
    completeTable: null,
    userMapping: null,
    abortController: null,
  };
}

async function readDocument(document: PickedDocument): Promise<Uint8Array> {
  try {
    assertByteCount(document.byteCount);
    return await document.readBytes();
  } finally {
    document.discard();
  }
}

function showTable({ state, userMapping }: CsvImportStore, table: CsvTable): CsvMapping {
  // The whole file can have a last column that is empty in the leading rows.
  const mapping = userMapping
    ? {
        ...userMapping,
        roles: table.columns.map((_, index) => userMapping.roles[index] ?? "Ignore"),
      }
    : detectMapping(table);
  state.table = ref(table);
  state.mapping = ref(mapping);
  return mapping;
}

function* runStages(store: CsvImportStore, bytes: Uint8Array): Task<ImportResult> {
  const { tableOptions } = store.state;
  if (!store.completeTable) {
    const preview = yield* scaleProgress(readPreview(bytes, tableOptions), 0, 0);
    if (preview) showTable(store, preview);
    store.text ??= yield* scaleProgress(decodeText(bytes), 0, DECODED_PROGRESS);
    const reading = readTable(store.text, tableOptions);
    store.completeTable = yield* scaleProgress(reading, DECODED_PROGRESS, SPLIT_PROGRESS);
  }
  const mapping = showTable(store, store.completeTable);
  return yield* scaleProgress(buildDataset(store.completeTable, mapping), SPLIT_PROGRESS, 1);
}

export function cancelReading(store: CsvImportStore): void {
  store.abortController?.abort();
}

/** Reads the file with the current choices. Never rejects: a failure becomes `state.refusal`. */
export async function readFile(store: CsvImportStore): Promise<void> {
  const { state } = store;
  cancelReading(store);
  store.abortController = new AbortController();
  const { signal } = store.abortController;
  Object.assign(state, { isReading: true, progress: 0, refusal: null });
  function onProgress(progress: number) {
    if (progress >= state.progress + PROGRESS_STEP) state.progress = progress;
  }
  try {
    store.bytes ??= readDocument(store.document);
    const result = await runTask(runStages(store, await store.bytes), { signal, onProgress });
    if (!signal.aborted) Object.assign(state, { isReading: false, result: ref(result) });
  } catch (error) {
    if (signal.aborted) return;
    const { title, remedy } =
      error instanceof CsvRefusalError ? error : new CsvRefusalError("unreadable");
    Object.assign(state, {
      isReading: false,
      table: null,
      result: null,
      refusal: { title, remedy },
    });
  }
}

/** A new delimiter gives other columns, so it also resets the roles and the header. */
export function changeTableOptions(store: CsvImportStore, changes: TableOptions): Promise<void> {
  const { state } = store;
  if (changes.delimiter) store.userMapping = null;
  state.tableOptions = changes.delimiter ? changes : { ...state.tableOptions, ...changes };
  store.completeTable = null;
  return readFile(store);
}

export function changeMapping(store: CsvImportStore, mapping: CsvMapping): Promise<void> {
  store.userMapping = mapping;
  store.state.mapping = ref(mapping);
  return readFile(store);
}
