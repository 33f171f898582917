import type { CrashLog } from "@/crash-log/crashLog";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [CrashLogContext, useCrashLog] = createRequiredContext<CrashLog>("CrashLogContext");
