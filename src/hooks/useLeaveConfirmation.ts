import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

interface LeaveConfirmation {
  isPending: boolean;
  confirm(): void;
  cancel(): void;
}

/** Intercepts the back button, Android's back key and the iOS back gesture while `isRequired`. */
export function useLeaveConfirmation(isRequired: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));
  return {
    isPending: pendingAction !== null,
    confirm() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancel: () => setPendingAction(null),
  };
}
