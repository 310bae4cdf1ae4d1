import { Keyboard } from "react-native";
import { openDialog } from "../../state/dialogStore";
import { spacing } from "../../theme";
import { Stack } from "../basics/Stack";
import { Button } from "../buttons/Button";
import { playHaptic } from "../buttons/haptics";
import { DialogHeading } from "./DialogHeading";

const DEFAULT_ERROR_MESSAGE =
  "Everything you saved before is safe. Check that the phone has free storage, then try again.";

const ICONS_BY_TONE = { blue: "information-circle", green: "checkmark-circle", amber: "warning", red: "alert-circle" };

export const CANCEL_ACTION = { title: "Cancel", value: null, variant: "neutral" };

function MessageDialog({ actions, onClose, ...headingProps }) {
  return (
    <>
      <DialogHeading {...headingProps} />
      <Stack gap={spacing.sm}>
        {actions.map(({ title, value, variant }, index) => (
          <Button
            key={index}
            title={title}
            variant={variant ?? (index === 0 ? "primary" : "neutral")}
            onPress={() => onClose(value ?? null)}
          />
        ))}
      </Stack>
    </>
  );
}

/** Resolves with the `value` of the chosen action, or with null when dismissed. */
export function showDialog({ tone = "blue", icon = ICONS_BY_TONE[tone], actions = [{ title: "OK" }], ...props }) {
  Keyboard.dismiss();
  return openDialog(MessageDialog, { tone, icon, actions, ...props });
}

export async function showConfirm({ confirmTitle, cancelTitle = "Cancel", isDestructive, ...props }) {
  const isConfirmed = await showDialog({
    tone: isDestructive ? "red" : "blue",
    actions: [
      { title: confirmTitle, value: true, variant: isDestructive ? "destructive" : "primary" },
      { title: cancelTitle },
    ],
    ...props,
  });
  return isConfirmed === true;
}

/** Only `userMessage` is written for the user; `message` is technical and is never shown. */
export function getErrorMessage(error) {
  return error?.userMessage ?? DEFAULT_ERROR_MESSAGE;
}

export function showError(error, { title } = {}) {
  const isRefusal = Boolean(error?.userMessage);
  playHaptic("error");
  return showDialog({
    title: title ?? (isRefusal ? "Can’t do that" : "That didn’t work"),
    message: getErrorMessage(error),
    tone: isRefusal ? "amber" : "red",
  });
}
