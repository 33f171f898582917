/**
 * An error's message can quote anything: a token, an address, a project name or a value. A report
 * therefore holds only the error's type and the code locations of its stack.
 */
export type CrashOrigin = "exception" | "rejection" | "render";

export interface Crash {
  readonly error: unknown;
  readonly origin: CrashOrigin;
  readonly time: number;
  readonly appVersion: string;
}

const MAX_FRAME_COUNT = 20;
const ORIGIN_TITLES: Record<CrashOrigin, string> = {
  exception: "Uncaught error",
  rejection: "Unhandled rejection",
  render: "Render error",
};

/** Matches "at name (path/file:line:column)", and Hermes's "at name (address at file:1:offset)". */
const FRAME_PATTERN = /^\s+at (?:([\w$.<>? ]+) \()?(.*):(\d+:\d+)\)?$/;

function formatFrame(line: string): string[] {
  const match = FRAME_PATTERN.exec(line);
  if (!match) return [];
  const [, functionName = "anonymous", location, position] = match;
  // A directory can contain the user's name.
  const fileName = location
    .split("?")[0]
    .split(/[\\/ ]/)
    .at(-1);
  return [`  at ${functionName} (${fileName}:${position})`];
}

function formatStack({ stack = "", message }: Error): string[] {
  // The stack starts with the message, whose own lines could resemble frames.
  const frameLines = stack.split("\n").slice(message.split("\n").length);
  return frameLines.slice(0, MAX_FRAME_COUNT).flatMap(formatFrame);
}

export function formatCrashReport({ error, origin, time, appVersion }: Crash): string {
  const isError = error instanceof Error;
  const typeName = isError && /^\w{1,60}$/.test(error.name) ? error.name : typeof error;
  return [
    `${new Date(time).toISOString()} Unplot ${appVersion}`,
    `${ORIGIN_TITLES[origin]}: ${typeName}`,
    ...(isError ? formatStack(error) : []),
  ].join("\n");
}
