import { ExpoRoot } from "expo-router";
import { useState } from "react";

import type { Services } from "@/services/services";
import { createStores, StoresProvider } from "@/stores";

const routes = require.context("./app");

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  return (
    <StoresProvider stores={stores}>
      <ExpoRoot context={routes} />
    </StoresProvider>
  );
}
