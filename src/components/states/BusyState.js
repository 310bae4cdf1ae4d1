import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme";
import { Text } from "../basics/Text";

/** For work that takes long enough to need a `message`. */
export function BusyState({ message }) {
  return (
    <View style={styles.busy}>
      <ActivityIndicator aria-label={message} size="large" color={colors.green} />
      <Text variant="subhead" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  busy: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.xxl },
});
