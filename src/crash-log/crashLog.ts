import { proxy } from "valtio/vanilla";

import { formatCrashReport, type CrashOrigin } from "@/crash-log/crashReport";
import type { PreferencesStore } from "@/preferences/preferencesStore";
import { saveAllSessions } from "@/projects/autosave";
import type { ProjectStore } from "@/projects/projectStore";
import type { Services } from "@/services/services";

/** In characters. The oldest reports are dropped to stay within it. */
export const MAX_LOG_LENGTH = 64 * 1024;

const REPORT_SEPARATOR = "\n\n";

type CrashLogServices = Pick<Services, "crashReporting" | "sharing" | "appVersion" | "getTime">;

export interface CrashLog {
  readonly services: CrashLogServices;
  readonly preferences: PreferencesStore;
  readonly projects: ProjectStore;
  readonly state: { reportCount: number };
}

export function createCrashLog(
  services: CrashLogServices,
  preferences: PreferencesStore,
  projects: ProjectStore,
): CrashLog {
  return { services, preferences, projects, state: proxy({ reportCount: 0 }) };
}

/** An unreadable log counts as empty, and the next report replaces it. */
function readReports({ services }: CrashLog): string[] {
  try {
    return services.crashReporting.readLog().split(REPORT_SEPARATOR).filter(Boolean);
  } catch {
    return [];
  }
}

function writeReports({ services, state }: CrashLog, reports: readonly string[]): void {
  services.crashReporting.writeLog(reports.map((report) => report + REPORT_SEPARATOR).join(""));
  state.reportCount = reports.length;
}

function dropOldestReports(reports: readonly string[]): string[] {
  let logLength = 0;
  let startIndex = reports.length;
  while (startIndex > 0) {
    logLength += reports[startIndex - 1].length + REPORT_SEPARATOR.length;
    if (logLength > MAX_LOG_LENGTH) break;
    startIndex--;
  }
  return reports.slice(startIndex);
}

/** Logs `error` if reporting is on, and saves the open projects. Never throws or rejects. */
export function handleCrash(log: CrashLog, error: unknown, origin: CrashOrigin): Promise<void> {
  const { services, preferences, projects } = log;
  try {
    if (preferences.state.isCrashReportingEnabled) {
      const { appVersion } = services;
      const report = formatCrashReport({ error, origin, time: services.getTime(), appVersion });
      writeReports(log, dropOldestReports([...readReports(log), report]));
    }
  } catch {
    // On a full disk the report is dropped, so that it does not hide the error that it describes.
  }
  return saveAllSessions(projects);
}

/** Call it after the preferences have loaded. Returns the function that stops it. */
export function startCrashLog(log: CrashLog): () => void {
  log.state.reportCount = readReports(log).length;
  return log.services.crashReporting.subscribeToUncaughtErrors(
    (error, origin) => void handleCrash(log, error, origin),
  );
}

export function clearCrashLog(log: CrashLog): void {
  writeReports(log, []);
}

export async function shareCrashLog({ services }: CrashLog): Promise<void> {
  await services.sharing.shareTextFile({
    fileName: "unplot-crash-log.txt",
    mimeType: "text/plain",
    text: services.crashReporting.readLog(),
  });
}
