import { spawnSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.join(__dirname, "..", "..");

/** Runs the Expo CLI without a network, an account or a browser window. Returns its exit code. */
export function runExpo(expoArguments: string[], workingDirectory = PROJECT_ROOT): number {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...expoArguments],
    {
      cwd: workingDirectory,
      stdio: "inherit",
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none", ...process.env },
    },
  );
  return status ?? 1;
}
