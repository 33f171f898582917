/**
 * A project file is a JSON array with one record on each line. Each line is encoded, parsed and
 * validated by itself, so a 100,000-point project never blocks input.
 */
import type { ProjectVersion } from "@/projects/sync/versions";
import type { Project } from "@/projects/types";

export interface ProjectFile {
  readonly projectId: string;
  readonly version: ProjectVersion;
  /** Null for a deletion. */
  readonly project: Project | null;
}

export class ProjectFileError extends Error {
  constructor(
    readonly kind: "corrupt" | "newerFormat",
    message: string,
  ) {
    super(message);
    this.name = "ProjectFileError";
  }
}
