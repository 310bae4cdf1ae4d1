import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, tones, applyOpacity } from "../../theme";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Notice({ tone = "blue", icon, title, message, action, style }) {
  const { background, text } = tones[tone];
  const surface = { backgroundColor: background, borderColor: applyOpacity(text, 0.1) };
  return (
    <View role={tone === "red" ? "alert" : undefined} style={[styles.notice, surface, style]}>
      <View style={styles.content}>
        {icon ? <Icon name={icon} size={19} color={text} /> : null}
        <View style={styles.texts}>
          {title ? (
            <Text variant="subhead" weight="bold" color={text}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text color={text} style={styles.message}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action ? (
        <Touchable label={action.title} onPress={action.onPress} style={[styles.action, icon && styles.indented]}>
          <Text variant="subhead" weight="bold" color={text} style={styles.actionTitle}>
            {action.title}
          </Text>
          <Icon name="chevron-forward" size={15} color={text} />
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 13, paddingVertical: 10, borderWidth: 1, borderRadius: radii.input },
  content: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  indented: { marginLeft: 29 },
  actionTitle: { flexShrink: 1 },
});
