import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { showConfirm } from "../dialogs/messageDialogs";

/**
 * Asks before the screen closes while `hasChanges`. Call the returned function before navigating after a save.
 * `onLeave` runs when such a screen does close, and `dialogTexts` overrides options of `showConfirm`.
 */
export function useDiscardGuard(hasChanges, { onLeave, ...dialogTexts } = {}) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed =
      isLeavingAllowedRef.current ||
      (await showConfirm({
        title: "Discard changes?",
        message: "What you entered here has not been saved.",
        confirmTitle: "Discard",
        cancelTitle: "Keep editing",
        isDestructive: true,
        ...dialogTexts,
      }));
    if (!isConfirmed) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
