import { useState } from "react";

import { usePreferences } from "@/preferences/usePreferences";
import { useProjectStore } from "@/projects/hooks/useProjectStore";
import { deleteProject, duplicateProject, renameProject } from "@/projects/projectActions";
import { MAX_NAME_LENGTH, type ProjectSummary } from "@/projects/types";
import { ListCard } from "@/ui/Card";
import { ConfirmForm } from "@/ui/ConfirmForm";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { ModalSheet } from "@/ui/ModalSheet";
import { NameForm } from "@/ui/NameForm";
import { Notice } from "@/ui/Notice";

export function ProjectMenu({
  summary,
  onClose,
}: {
  summary: ProjectSummary;
  onClose: () => void;
}) {
  const store = useProjectStore();
  // A deletion that is made while sync is paused is sent later.
  const isSynced = usePreferences().accountEmail !== null;
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const [hasFailed, setHasFailed] = useState(false);
  const titles = { menu: summary.name, rename: "Rename project", delete: "Delete this project?" };

  function closeAfter(action: Promise<unknown>): Promise<void> {
    return action.then(onClose, () => setHasFailed(true));
  }

  return (
    <ModalSheet title={titles[step]} onClose={onClose}>
      {hasFailed && (
        <Notice
          tone="error"
          message="That didn’t work, and nothing was changed. Free up some storage and try again."
        />
      )}
      {step === "menu" && (
        <ListCard>
          <ListRow
            title="Rename"
            leading={<Icon name="edit" />}
            onPress={() => setStep("rename")}
          />
          <ListRow
            title="Duplicate"
            leading={<Icon name="duplicate" />}
            onPress={() => closeAfter(duplicateProject(store, summary.id))}
          />
          <ListRow
            title="Delete"
            titleColor="error"
            leading={<Icon name="delete" color="error" />}
            onPress={() => setStep("delete")}
          />
        </ListCard>
      )}
      {step === "rename" && (
        <NameForm
          initialName={summary.name}
          maxLength={MAX_NAME_LENGTH}
          onSubmit={(name) => closeAfter(renameProject(store, summary.id, name))}
        />
      )}
      {step === "delete" && (
        <ConfirmForm
          message={`“${summary.name}” will be deleted with its data and fits${isSynced ? ", here and on your other devices" : ""}. This can’t be undone.`}
          confirmTitle="Delete project"
          onConfirm={() => closeAfter(deleteProject(store, summary.id))}
          onCancel={onClose}
        />
      )}
    </ModalSheet>
  );
}
