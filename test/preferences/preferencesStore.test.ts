import {
  createPreferencesStore,
  loadPreferences,
  updatePreferences,
} from "@/preferences/preferencesStore";

function createStorage(storedJson = null) {
  return { getItem: async () => storedJson, setItem: async (_, json) => void (storedJson = json) };
}

async function readPreferences(storage) {
  const store = createPreferencesStore(storage);
  await loadPreferences(store);
  return store.state;
}

it("defaults to six decimals, crash reporting on and sync off", async () => {
  expect(await readPreferences(createStorage())).toMatchObject({
    decimals: 6,
    isCrashReportingEnabled: true,
    isSyncEnabled: false,
  });
});

it("restores a changed preference", async () => {
  const storage = createStorage();

  updatePreferences(createPreferencesStore(storage), { decimals: 3 });

  expect((await readPreferences(storage)).decimals).toBe(3);
});

it("resets only the stored field that is invalid", async () => {
  const storage = createStorage('{"decimals":99,"exportDelimiter":";"}');

  expect(await readPreferences(storage)).toMatchObject({ decimals: 6, exportDelimiter: ";" });
});

it("uses the defaults when the stored text is not JSON", async () => {
  expect((await readPreferences(createStorage("{"))).decimals).toBe(6);
});
