import {
  clearCrashLog,
  createCrashLog,
  handleCrash,
  MAX_LOG_LENGTH,
  startCrashLog,
} from "@/crash-log/crashLog";
import { createPreferencesStore } from "@/preferences/preferencesStore";
import { createProjectStore } from "@/projects/projectStore";

import { createFakeDevice } from "../fakes/fakeDevice";

function startLog(device = createFakeDevice()) {
  const preferences = createPreferencesStore(device.services.keyValueStorage);
  const log = createCrashLog(device.services, preferences, createProjectStore(device.services));
  startCrashLog(log);
  return { device, log, preferences, crashReporting: device.crashReporting };
}

function createError(message: string, frames: readonly string[]): Error {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...frames].join("\n"),
  });
}

it("logs the type and the code location of a Hermes error", () => {
  const { crashReporting } = startLog();
  const frame = "    at renderRow (address at /data/user/0/index.android.bundle:1:20417)";
  crashReporting.emitUncaughtError(createError("x", [frame]), "exception");

  expect(crashReporting.logText).toMatch(
    /Z Unplot 1\.0\.0\nUncaught error: TypeError\n {2}at renderRow \(index\.android\.bundle:1:20417\)\n\n$/,
  );
});

it.each([
  ["a message", new Error("Bearer secret for secret@example.com")],
  ["a message line that resembles a frame", createError("\n    at secret (secret:1:2)", [])],
  ["a directory", createError("x", ["    at run (/Users/secret/main.jsbundle:1:2)"])],
  ["a query", createError("x", ["    at run (http://127.0.0.1/index.bundle?token=secret:1:2)"])],
  ["a thrown string", "secret"],
  ["a thrown object", { name: "secret", message: "secret" }],
])("leaves out %s", (_description, error) => {
  const { crashReporting } = startLog();
  crashReporting.emitUncaughtError(error, "rejection");

  expect(crashReporting.logText).toContain("Unhandled rejection");
  expect(crashReporting.logText).not.toContain("secret");
});

it("drops the oldest reports to stay within its size", () => {
  const { crashReporting } = startLog();
  for (let index = 0; index < 100; index++) {
    const frames = Array(50).fill(`    at report${index} (${"x".repeat(60)}:1:1)`);
    crashReporting.emitUncaughtError(createError("x", frames), "exception");
  }

  expect(crashReporting.logText.length).toBeLessThanOrEqual(MAX_LOG_LENGTH);
  expect(crashReporting.logText).toContain("report99 ");
  expect(crashReporting.logText).not.toContain("report0 ");
});

it("logs nothing while reporting is off", () => {
  const { crashReporting, preferences } = startLog();
  preferences.state.isCrashReportingEnabled = false;
  crashReporting.emitUncaughtError(new Error(), "exception");

  expect(crashReporting.logText).toBe("");
});

it("counts the reports of an earlier launch", () => {
  const { device, crashReporting } = startLog();
  crashReporting.emitUncaughtError(new Error(), "exception");
  crashReporting.emitUncaughtError(new Error(), "rejection");

  expect(startLog(device).log.state.reportCount).toBe(2);
});

it("is empty after clearing", () => {
  const { log, crashReporting } = startLog();
  crashReporting.emitUncaughtError(new Error(), "exception");
  clearCrashLog(log);

  expect([crashReporting.logText, log.state.reportCount]).toEqual(["", 0]);
});

it("raises no second error when the log cannot be written", async () => {
  const { log, crashReporting } = startLog();
  crashReporting.writeLog = () => {
    throw new Error("The disk is full");
  };

  await expect(handleCrash(log, new Error(), "render")).resolves.toBeUndefined();
});
