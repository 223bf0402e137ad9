import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

/** While `isBusy`, a request to close the screen waits until it is not. A second request closes it at once. */
export function useDeferredClose(isBusy) {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);

  usePreventRemove(isBusy && !deferredAction, ({ data }) => setDeferredAction(data.action));

  useEffect(() => {
    if (deferredAction && !isBusy) navigation.dispatch(deferredAction);
  }, [deferredAction, isBusy, navigation]);
}
