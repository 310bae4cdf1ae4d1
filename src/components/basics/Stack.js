import { View } from "react-native";
import { spacing } from "../../theme";

export function Stack({ gap = spacing.md, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}
