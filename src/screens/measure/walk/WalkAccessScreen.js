import { Button, EmptyState, Screen } from "../../../components";

const ACCESS_STATES = {
  requesting: {
    title: "Asking for your location",
    message: "Spadework uses GPS to trace the edge as you walk it. Your position stays on this phone.",
  },
  denied: {
    title: "Location is not allowed",
    message: "To walk an edge, allow Spadework to use your location in Settings. You can still type the measurements.",
    hasSettingsLink: true,
  },
  approximate: {
    title: "Precise location is off",
    message: "An approximate position cannot trace a yard. Turn on Precise Location for Spadework in Settings.",
    hasSettingsLink: true,
  },
  servicesOff: {
    title: "Location is turned off",
    message: "Turn on Location in your phone’s settings, then try again. You can still type the measurements.",
    hasSettingsLink: true,
  },
  failed: {
    title: "GPS did not start",
    message: "Your estimate is safe. Try again, or type the measurements.",
  },
};

/** Explains why the walk cannot start. Typed entry is the main action, since it always works. */
export function WalkAccessScreen({ session, access, onTypeInstead }) {
  const { hasSettingsLink, ...texts } = ACCESS_STATES[access];
  const { openSettings, retryAccess } = session.getState();
  return (
    <Screen header="close" title="Walk the edge" bottomBar={<Button title="Type it instead" onPress={onTypeInstead} />}>
      <EmptyState
        illustration="location"
        action={hasSettingsLink && { title: "Open Settings", variant: "tinted", onPress: openSettings }}
        secondaryAction={access !== "requesting" && { title: "Try again", onPress: retryAccess }}
        {...texts}
      />
    </Screen>
  );
}
