import { File, Paths } from "expo-file-system";

export type UncaughtErrorListener = (error: unknown, origin: "exception" | "rejection") => void;

/** The log is read and written synchronously, because a fatal error ends the process at once. */
export interface CrashReporting {
  /** Returns an empty string if there is no log. */
  readLog(): string;
  writeLog(text: string): void;
  /** Returns the unsubscriber. The platform still handles each error as it otherwise would. */
  subscribeToUncaughtErrors(listener: UncaughtErrorListener): () => void;
}

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

function getLogFile(): File {
  return new File(Paths.document, "crash-log.txt");
}

function subscribeToUncaughtErrors(listener: UncaughtErrorListener): () => void {
  let isSubscribed = true;
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error, "exception");
    previousHandler(error, isFatal);
  });
  // Hermes has one tracker. In development React Native installs it, to show each rejection.
  if (!__DEV__) {
    (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled(_id, error) {
        if (isSubscribed) listener(error, "rejection");
      },
    });
  }
  return () => {
    isSubscribed = false;
    ErrorUtils.setGlobalHandler(previousHandler);
  };
}

export const deviceCrashReporting: CrashReporting = {
  readLog() {
    const file = getLogFile();
    return file.exists ? file.textSync() : "";
  },
  writeLog(text) {
    const file = getLogFile();
    file.create({ overwrite: true });
    file.write(text);
  },
  subscribeToUncaughtErrors,
};
