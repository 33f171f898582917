/**
 * Dotted version vectors, which tell "newer" from "both changed" without comparing device clocks.
 *
 * Invariant: every edit in `seenEdits` is the version's own, or a later edit or deletion was made
 * on top of it, or it was kept as a conflict copy. Such an edit can be dropped without loss.
 */

/** A writer is one launch of the app on one device, so a restored backup cannot repeat an id. */
export interface EditId {
  readonly writerId: string;
  readonly counter: number;
}

export interface ProjectVersion {
  /** The edit or deletion that produced this version's content. */
  readonly edit: EditId;
  /** The latest seen edit of each writer. It includes `edit`. */
  readonly seenEdits: readonly EditId[];
  /** The project's `updatedAt`, or null if the project is deleted. */
  readonly updatedAt: number | null;
}

export interface VersionMerge {
  readonly version: ProjectVersion;
  readonly winner: "local" | "remote";
  /** True if the other side holds an edit that must be kept as a conflict copy. */
  readonly isConflict: boolean;
}

export function formatEditId({ writerId, counter }: EditId): string {
  return `${writerId}-${counter}`;
}

export function isDeletion(version: ProjectVersion): boolean {
  return version.updatedAt === null;
}

function hasSeenEdit({ seenEdits }: ProjectVersion, edit: EditId): boolean {
  return seenEdits.some((seen) => seen.writerId === edit.writerId && seen.counter >= edit.counter);
}

function isSameEdit(first: ProjectVersion, second: ProjectVersion): boolean {
  return formatEditId(first.edit) === formatEditId(second.edit);
}

function joinEdits(edits: readonly EditId[]): EditId[] {
  const counters = new Map<string, number>();
  for (const { writerId, counter } of edits) {
    counters.set(writerId, Math.max(counter, counters.get(writerId) ?? 0));
  }
  return [...counters].map(([writerId, counter]) => ({ writerId, counter }));
}

export function createVersion(
  parent: ProjectVersion | undefined,
  edit: EditId,
  updatedAt: number | null,
): ProjectVersion {
  return { edit, seenEdits: joinEdits([...(parent?.seenEdits ?? []), edit]), updatedAt };
}

export function areVersionsEqual(first: ProjectVersion, second: ProjectVersion): boolean {
  return (
    isSameEdit(first, second) &&
    first.seenEdits.every((edit) => hasSeenEdit(second, edit)) &&
    second.seenEdits.every((edit) => hasSeenEdit(first, edit))
  );
}

/** A total order, so that every device picks the same winner. An edit outranks a deletion. */
function isRankedHigher(first: ProjectVersion, second: ProjectVersion): boolean {
  if (first.updatedAt === second.updatedAt) {
    return formatEditId(first.edit) > formatEditId(second.edit);
  }
  return (first.updatedAt ?? -Infinity) > (second.updatedAt ?? -Infinity);
}

export function mergeVersions(
  local: ProjectVersion | undefined,
  remote: ProjectVersion,
): VersionMerge {
  if (!local) return { version: remote, winner: "remote", isConflict: false };
  const hasRemoteSeenLocal = hasSeenEdit(remote, local.edit);
  const hasLocalSeenRemote = hasSeenEdit(local, remote.edit);
  const isConcurrent = hasRemoteSeenLocal === hasLocalSeenRemote && !isSameEdit(local, remote);
  const isLocalWinner = isConcurrent ? isRankedHigher(local, remote) : hasLocalSeenRemote;
  const [winner, loser] = isLocalWinner ? [local, remote] : [remote, local];
  return {
    version: { ...winner, seenEdits: joinEdits([...local.seenEdits, ...remote.seenEdits]) },
    winner: isLocalWinner ? "local" : "remote",
    isConflict: isConcurrent && !isDeletion(loser),
  };
}
