import { subscribeKey } from "valtio/vanilla/utils";

import { setColumnRole } from "@/csv/read/editMapping";
import { MAX_BYTE_COUNT } from "@/csv/read/refusal";
import {
  cancelReading,
  changeMapping,
  changeTableOptions,
  createCsvImportStore,
  readFile,
} from "@/import/csv/csvImportStore";

function createDocument(text: string) {
  const bytes = new TextEncoder().encode(text);
  return {
    fileName: "run.csv",
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    discard: jest.fn(),
  };
}

it("refuses an oversized file without reading it", async () => {
  const document = { ...createDocument(""), byteCount: MAX_BYTE_COUNT + 1 };
  const store = createCsvImportStore(document);

  await readFile(store);

  expect(store.state.refusal.title).toBe("This file is over 20 MB");
  expect(document.readBytes).not.toHaveBeenCalled();
});

it("explains a file that cannot be read", async () => {
  const store = createCsvImportStore({
    ...createDocument(""),
    readBytes: () => Promise.reject(new Error("EIO")),
  });

  await readFile(store);

  expect(store.state.refusal.title).toBe("This file couldn’t be opened");
});

it("deletes the picker's copy and keeps working from memory", async () => {
  const document = createDocument("1,2\n3,4");
  const store = createCsvImportStore(document);
  await readFile(store);

  await changeTableOptions(store, { hasHeader: true });

  expect(document.discard).toHaveBeenCalledTimes(1);
  expect(store.state.result.importedRowCount).toBe(1);
});

it("publishes no result after a cancellation", async () => {
  const store = createCsvImportStore(createDocument("1,2\n3,4"));

  const reading = readFile(store);
  cancelReading(store);
  await reading;

  expect(store.state).toMatchObject({ result: null, refusal: null });
});

it("shows the result of the last of two quick changes", async () => {
  const store = createCsvImportStore(createDocument("t,a,b,c\n0,1,2,3"));
  await readFile(store);
  const { mapping } = store.state;

  await Promise.all([
    changeMapping(store, setColumnRole(mapping, 2, "X")),
    changeMapping(store, setColumnRole(mapping, 3, "X")),
  ]);

  expect(store.state.result.dataset.xTitle).toBe("c");
});

it("shows the leading rows of a large file before the rest", async () => {
  const store = createCsvImportStore(createDocument("1.5,2.5\n".repeat(10_000)));
  const rowCounts: number[] = [];
  subscribeKey(store.state, "table", (table) => rowCounts.push(table.rows.length), true);

  await readFile(store);

  expect(rowCounts).toEqual([4096, 10_000]);
});

it("accepts a large file whose preview ends inside a quoted cell", async () => {
  const store = createCsvImportStore(createDocument(`x,y,label\n1,2,"${"line\n".repeat(10_000)}"`));

  await readFile(store);

  expect(store.state.result.importedRowCount).toBe(1);
});
