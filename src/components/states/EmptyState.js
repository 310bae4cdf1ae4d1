import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { Text } from "../basics/Text";
import { Button } from "../buttons/Button";
import { Illustration } from "../illustrations/Illustration";

export function EmptyState({ illustration, title, message, action, secondaryAction, isCompact, style, children }) {
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <Illustration name={illustration} width={isCompact ? 144 : 208} />
      <Text role="heading" variant="heading" align="center" style={!isCompact && styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="subhead" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.details}>{children}</View> : null}
      {action || secondaryAction ? (
        <View style={styles.actions}>
          {action ? <Button {...action} /> : null}
          {secondaryAction ? <Button variant="plain" {...secondaryAction} /> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  compact: { flexGrow: 0, paddingVertical: spacing.md },
  title: { marginTop: spacing.xs, fontSize: 21, lineHeight: 27 },
  message: { maxWidth: 310 },
  details: { width: "100%", maxWidth: sizes.maxDialogWidth, marginTop: spacing.md },
  actions: { minWidth: 220, maxWidth: "100%", gap: spacing.xs, marginTop: spacing.md },
});
