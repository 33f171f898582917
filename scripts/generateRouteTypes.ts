/** Writes the typed routes that `tsc` needs into `.expo/types/`. */
import { runExpo } from "./support/runExpo";

process.exitCode = runExpo(["customize", "tsconfig.json"]);
