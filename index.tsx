import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/App";
import { createDeviceServices } from "@/services/deviceServices";

const services = createDeviceServices();

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
