import { BackHandler } from "react-native";

export const backButton = {
  /** Calls the most recently subscribed `listener` instead of navigating back. Returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
