import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import { colors, spacing } from "../src/theme";

/** Shown while a scenario is built, and while another browser tab has the database open. */
export function LaunchIndicator() {
  return (
    <View style={styles.screen}>
      <ActivityIndicator size="large" color={colors.textSecondary} />
      <Text style={styles.label}>Preparing the sample data…</Text>
      <Text style={styles.hint}>If Spadework is open in another tab, close that tab.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, backgroundColor: colors.page },
  label: { fontSize: 17, fontWeight: "600", color: colors.text },
  hint: { fontSize: 15, color: colors.textSecondary },
});
