import { createContext, use } from "react";

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice() {
  return use(DeviceContext);
}
