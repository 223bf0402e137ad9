import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const SessionContext = createContext(null);

/** @returns {ReturnType<typeof import("../services/session").createSession>} */
export const useSession = () => useContext(SessionContext);

export const useSessionState = (selector) => useStore(useSession().store, selector);

/** @returns {ReturnType<typeof import("../services/userServices").createUserServices>} */
export const useUserServices = () => useSessionState((state) => state.userServices);
