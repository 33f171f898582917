import { proxy, ref } from "valtio/vanilla";

import type { ProjectImage } from "@/projects/types";
import type { PickedDocument } from "@/services/documentPicker";
import type { ImageSource, PickedImage } from "@/services/imagePicker";

export interface ImageSelection extends PickedImage {
  readonly source: ImageSource;
}

/** An image whose files are stored, and that becomes a project once it has a chart type. */
export interface ImageDraft {
  readonly name: string;
  readonly source: ImageSource;
  readonly image: ProjectImage;
}

/** What the user picked, on its way through the import screens. */
export interface ImportStore {
  readonly state: {
    document: PickedDocument | null;
    selection: ImageSelection | null;
    draft: ImageDraft | null;
  };
}

export function createImportStore(): ImportStore {
  return { state: proxy({ document: null, selection: null, draft: null }) };
}

export function setDocument({ state }: ImportStore, document: PickedDocument): void {
  state.document = ref(document);
}

export function setSelection({ state }: ImportStore, selection: ImageSelection): void {
  state.selection = ref(selection);
}

export function setDraft({ state }: ImportStore, draft: ImageDraft): void {
  state.draft = ref(draft);
}
