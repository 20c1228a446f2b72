import { createContext, use } from "react";

/** The device behind small interfaces. The entry point provides them; see services/device.js. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
