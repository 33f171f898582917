import type { CrashReporting, UncaughtErrorListener } from "@/services/crashReporting";

export interface MemoryCrashReporting extends CrashReporting {
  logText: string;
  readonly emitUncaughtError: UncaughtErrorListener;
}

export function createMemoryCrashReporting(): MemoryCrashReporting {
  const listeners = new Set<UncaughtErrorListener>();
  const crashReporting: MemoryCrashReporting = {
    logText: "",
    readLog: () => crashReporting.logText,
    writeLog: (text) => void (crashReporting.logText = text),
    subscribeToUncaughtErrors(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUncaughtError: (error, origin) => listeners.forEach((listener) => listener(error, origin)),
  };
  return crashReporting;
}
