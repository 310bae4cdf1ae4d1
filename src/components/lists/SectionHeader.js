import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { useIsLargeText } from "../basics/fontScale";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { Button } from "../buttons/Button";

export function SectionHeader({ title, icon, iconColor, value, action, style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, style]}>
      {icon ? <Icon name={icon} size={18} color={iconColor} /> : null}
      <Text role="heading" variant="subhead" weight="bold" style={[styles.title, isLargeText && styles.wideTitle]}>
        {title}
      </Text>
      {value ? (
        <Text variant="subhead" weight="bold" isTabular>
          {value}
        </Text>
      ) : null}
      {action ? <Button variant="plain" size="small" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexBasis: "45%" },
  wideTitle: { flexBasis: "60%" },
  action: { marginVertical: -11, marginRight: -spacing.md },
});
