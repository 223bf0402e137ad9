import { useSessionState } from "../../hooks/useSession";
import { Banner } from "../ui/Banner";

const NOTICES_BY_REASON = {
  expired: {
    tone: "warning",
    message: "You’ve been signed out. Photos that haven’t uploaded are still on this phone.",
  },
  accountDeleted: { tone: "info", message: "Your account was deleted." },
};

export function SignOutNotice() {
  const reason = useSessionState((state) => state.signOutReason);
  return reason && <Banner icon="information-circle" {...NOTICES_BY_REASON[reason]} />;
}
