import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createDeviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/services";

import { addBrowserStandIns } from "./browser/browserServices";
import { addPhoneStyles, keepFocusOnCanvasTap } from "./browser/phoneStyles";
import { seedPreview } from "./browser/previewSetup";
import { addCloudStandIns } from "./cloudStandIns";
import { createDevControls } from "./devControls";
import { DevPanel } from "./DevPanel";
import { addForcedStates } from "./forcedStates";

const previewSetup = globalThis.unplotPreviewSetup;
const controls = createDevControls(previewSetup?.forcedStates);
globalThis.unplotDevControls = controls;

async function createDevServices(): Promise<Services> {
  let services = createDeviceServices();
  if (Platform.OS === "web") {
    addPhoneStyles();
    keepFocusOnCanvasTap();
    services = await addBrowserStandIns(services);
  }
  if (previewSetup) await seedPreview(services, previewSetup);
  return addForcedStates(await addCloudStandIns(services, controls), controls);
}

const servicesPromise = createDevServices();

function DevApp() {
  return (
    <>
      <App services={use(servicesPromise)} />
      {!previewSetup && <DevPanel controls={controls} />}
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
