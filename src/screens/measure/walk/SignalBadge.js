import { useStore } from "zustand";

import { Badge } from "../../../components";
import { formatMeters } from "./walkNotices";

const MAX_GOOD_ACCURACY_M = 6;

const BADGES = {
  searching: { label: "Searching", tone: "neutral" },
  poor: { label: "Weak signal", tone: "amber" },
  lost: { label: "No signal", tone: "red" },
};

export function SignalBadge({ session, unitSystem }) {
  const signal = useStore(session, (state) => state.signal);
  const accuracyM = useStore(session, (state) => state.accuracyM);
  if (signal !== "usable") return <Badge icon="navigate" {...BADGES[signal]} />;

  const isGood = accuracyM <= MAX_GOOD_ACCURACY_M;
  const label = `${isGood ? "Good" : "Fair"} signal · ${formatMeters(accuracyM, unitSystem)}`;
  return <Badge icon="navigate" tone={isGood ? "green" : "amber"} label={label} />;
}
