import { useRouter } from "expo-router";

/** Returns a function that goes back, or to the start screen when a link opened the current screen. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
