import Ionicons from "@expo/vector-icons/Ionicons";
import { resolveColor } from "../../theme";

/** Decorative: the control or text beside it supplies the accessible name. */
export function Icon({ name, size = 20, color = "text", style }) {
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(color)} style={style} />;
}
