import { createContext, useContext } from "react";

import type { Services } from "@/services/services";
import type { AppStore } from "@/store/appStore";

export type AppContextValue = Services & AppStore;

export const AppContext = createContext<AppContextValue | null>(null);

/** Returns the services and stores. The value never changes, so it causes no re-render. */
export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error("useAppContext requires an AppContext provider");
  return value;
}
