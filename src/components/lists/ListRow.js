import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { useIsLargeText } from "../basics/fontScale";
import { Icon } from "../basics/Icon";
import { IconTile } from "../basics/IconTile";
import { Text } from "../basics/Text";
import { Touchable } from "../buttons/Touchable";

// "$999,999.99". A longer value would squeeze the title on a 360 pt screen.
const MAX_INLINE_VALUE_LENGTH = 11;

function renderText(content, textProps) {
  if (isValidElement(content)) return content;
  return content || content === 0 ? <Text {...textProps}>{content}</Text> : null;
}

/**
 * `right` is part of the pressable row; `accessory` is outside it and can be a control of its own. Under large text the
 * value moves below the title and the icon is left out.
 */
export function ListRow({
  title,
  subtitle,
  left,
  icon,
  iconColor,
  iconSize = 44,
  titleAccessory,
  value,
  valueColor,
  valueCaption,
  right,
  accessory,
  hasChevron,
  isDestructive,
  onPress,
  style,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const isValueStacked = isLargeText || value?.length > MAX_INLINE_VALUE_LENGTH;
  const rowStyle = [styles.row, accessory && styles.besideAccessory, style];
  const values =
    value || value === 0 || valueCaption ? (
      <View style={isValueStacked ? styles.stackedValues : styles.values}>
        {renderText(value, { variant: "row", color: valueColor, align: "right", isTabular: true })}
        {renderText(valueCaption, { variant: "caption", align: "right" })}
      </View>
    ) : null;
  const content = (
    <>
      {icon && !isLargeText ? <IconTile icon={icon} color={isDestructive ? "red" : iconColor} size={iconSize} /> : left}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="row"
            color={isDestructive ? "red" : "text"}
            numberOfLines={isLargeText ? 6 : 3}
            style={styles.title}
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {renderText(subtitle, { variant: "caption" })}
        {isValueStacked ? values : null}
      </View>
      {isValueStacked ? null : values}
      {right}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="outline" style={styles.chevron} /> : null}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} style={rowStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  besideAccessory: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, rowGap: 2 },
  title: { flexShrink: 1 },
  values: { alignItems: "flex-end", gap: 3, maxWidth: "55%" },
  stackedValues: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  chevron: { marginHorizontal: -spacing.xs },
  accessory: { paddingHorizontal: spacing.xs },
});
