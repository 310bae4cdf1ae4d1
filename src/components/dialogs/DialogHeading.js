import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../theme";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";

export function DialogHeading({ title, message, icon, tone = "blue" }) {
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!title) return null;
  return (
    <View style={styles.heading}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: tones[tone].background }]}>
          <Icon name={icon} size={30} color={tones[tone].text} />
        </View>
      ) : null}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="subhead" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.xs },
  iconCircle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 60,
    marginBottom: 6,
    borderRadius: radii.pill,
  },
  title: { fontSize: 20, lineHeight: 26 },
});
