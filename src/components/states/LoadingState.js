import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme";
import { Text } from "../basics/Text";

export function LoadingState({ message }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message ?? "Loading"} size="large" color={colors.green} />
      {message ? (
        <Text variant="subhead" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.xxl },
});
