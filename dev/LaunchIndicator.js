import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import { colors, spacing } from "../src/theme";

/** Shown while a scenario is built, which takes several seconds in a development bundle. */
export function LaunchIndicator() {
  return (
    <View style={styles.screen}>
      <ActivityIndicator size="large" color={colors.textSecondary} />
      <Text style={styles.label}>Preparing the sample data…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, backgroundColor: colors.page },
  label: { fontSize: 16, color: colors.textSecondary },
});
