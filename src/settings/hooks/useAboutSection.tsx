import { router } from "expo-router";

import { useServices } from "@/services/useServices";
import type { FormSection } from "@/ui/NativeForm";
import { FormButton, FormValue } from "@/ui/NativeFormRows";

export function useAboutSection(): FormSection {
  const { appVersion } = useServices();
  // Unlike `push`, `navigate` does not open a second sheet on a double tap.
  return {
    title: "About",
    rows: [
      <FormValue key="version" title="Version" value={appVersion} />,
      <FormButton
        key="privacy"
        title="Privacy"
        onPress={() => router.navigate("/about/privacy")}
      />,
      <FormButton
        key="licences"
        title="Licences"
        onPress={() => router.navigate("/about/licences")}
      />,
    ],
  };
}
