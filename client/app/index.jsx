import { Redirect } from "expo-router";

import { useSessionState } from "../hooks/useSession";

export default function StartRoute() {
  const isSignedIn = useSessionState((state) => state.status === "signedIn");
  return <Redirect href={isSignedIn ? "/projects" : "/sign-in"} />;
}
