import { memo } from "react";
import { StyleSheet } from "react-native";

import { SectionHeader } from "../../../components";
import { SECTION_LABELS } from "../../../domain/sections";
import { sectionStyles, spacing } from "../../../theme";

export const SectionRow = memo(function SectionRow({ section, amount }) {
  const { icon, color } = sectionStyles[section];
  return (
    <SectionHeader title={SECTION_LABELS[section]} icon={icon} iconColor={color} value={amount} style={styles.row} />
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
