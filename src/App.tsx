import { ExpoRoot } from "expo-router";
import { useEffect, useState } from "react";

import type { Services } from "@/services/services";
import { createStores, StoresProvider } from "@/stores";
import { runTask } from "@/tasks/runTask";
import type { Task } from "@/tasks/task";

const routes = require.context("./app");

/** Leaves the first second to the project list. */
const PRELOAD_DELAY_MS = 1000;

/** Evaluates each route's modules, which the router would otherwise do during the tap that opens it. */
function* preloadRoutes(): Task<void> {
  for (const routePath of routes.keys()) {
    routes(routePath);
    yield;
  }
}

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  useEffect(() => {
    const timer = setTimeout(() => void runTask(preloadRoutes()), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <StoresProvider stores={stores}>
      <ExpoRoot context={routes} />
    </StoresProvider>
  );
}
