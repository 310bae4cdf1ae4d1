import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { showConfirm } from "../../components";

function confirmExit() {
  return showConfirm({
    title: "Leave the customer view?",
    message: "Hand the phone back first. The choices made here are saved.",
    confirmTitle: "Leave",
    cancelTitle: "Stay",
    icon: "lock-open",
  });
}

/** Asks before Present closes, whether by its own button or by Android's back button. */
export function usePresentExitGuard() {
  const navigation = useNavigation();
  usePreventRemove(true, async ({ data: { action } }) => {
    // Signing resets the stack, and needs no further confirmation.
    if (action.type === "RESET" || (await confirmExit())) navigation.dispatch(action);
  });
}
