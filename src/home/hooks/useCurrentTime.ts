import { useEffect, useState } from "react";

import { useServices } from "@/services/useServices";

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time, refreshed often enough for text such as "2 minutes ago". */
export function useCurrentTime(): number {
  const services = useServices();
  const [time, setTime] = useState(services.getTime);
  useEffect(() => {
    const refreshTime = () => setTime(services.getTime());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = services.subscribeToForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [services]);
  return time;
}
