import { Badge } from "../../../components";

export function OptionBadge({ isAccepted }) {
  return isAccepted ? <Badge label="Optional" tone="blue" /> : <Badge label="Optional, unticked" tone="neutral" />;
}
