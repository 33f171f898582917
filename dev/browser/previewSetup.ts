import { createDatabase } from "@/projects/storage/database";
import { getImagePath, getThumbnailPath } from "@/projects/storage/imageFiles";
import { writeProject } from "@/projects/storage/projectRepository";
import type { Project } from "@/projects/types";
import type { Services } from "@/services/services";

import type { DevControls, ForcedState } from "../devControls";

/** What a browser test asks for before the page loads. */
export interface PreviewSetup {
  readonly forcedStates: readonly ForcedState[];
  readonly projects: readonly Project[];
  readonly imageBase64ById: Record<string, string>;
  readonly preferences: object;
}

declare global {
  var unplotPreviewSetup: PreviewSetup | undefined;
  var unplotDevControls: DevControls | undefined;
}

const SEEDED_KEY = "isPreviewSeeded";

/** Stores the projects and preferences of `setup`, on the first load only. */
export async function seedPreview(services: Services, setup: PreviewSetup): Promise<void> {
  if (await services.keyValueStorage.getItem(SEEDED_KEY)) return;
  const database = createDatabase(services.openDatabase);
  for (const project of setup.projects) {
    const imageBase64 = project.image && setup.imageBase64ById[project.image.id];
    if (project.image && imageBase64) {
      const bytes = Uint8Array.from(atob(imageBase64), (character) => character.charCodeAt(0));
      await services.files.writeFile(getImagePath(project.image), bytes);
      await services.files.writeFile(getThumbnailPath(project.image), bytes);
    }
    await database.runTransaction((connection) => writeProject(connection, project, null));
  }
  await services.keyValueStorage.setItem("preferences", JSON.stringify(setup.preferences));
  await services.keyValueStorage.setItem(SEEDED_KEY, "true");
}
