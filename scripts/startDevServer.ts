/** Starts the dev entry point for a phone and a browser. Arguments go to `expo start`. */
import { runExpo } from "./support/runExpo";

process.exitCode = runExpo(["start", "dev", "--web", ...process.argv.slice(2)]);
