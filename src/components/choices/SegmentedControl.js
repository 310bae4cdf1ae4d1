import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "../../theme";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { Touchable } from "../buttons/Touchable";
import { FieldFrame } from "../fields/FieldFrame";

const TRACK_INSET = 3;
// Five tabs stay on one line of a 360 pt screen, since tabs are pinned over the content.
const MAX_FONT_SCALES = { tab: 1.2, radio: 1.5 };

function Segment({ option, role, isSelected, onPress }) {
  const color = isSelected ? colors.blue : colors.textSecondary;
  const selectionProps = role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected };
  return (
    <Touchable
      role={role}
      label={option.label}
      haptic="toggle"
      onPress={onPress}
      style={styles.segment}
      {...selectionProps}
    >
      <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
        {option.icon ? <Icon name={option.icon} size={22} color={color} /> : option.renderIcon?.(color)}
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES[role]}>
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Segments take the width of their captions, and wrap onto a second line under large text. */
export function SegmentedControl({ label, isLabelHidden, options, value, onChange, role = "radio", ...frameProps }) {
  const isTabList = role === "tab";
  return (
    <FieldFrame label={isLabelHidden || isTabList ? null : label} {...frameProps}>
      <View role={isTabList ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
        {options.map((option) => (
          <Segment
            key={String(option.value)}
            option={option}
            role={role}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: TRACK_INSET,
    borderRadius: radii.track,
    backgroundColor: colors.track,
  },
  segment: { flexGrow: 1, paddingVertical: TRACK_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.track - 2,
  },
  selectedThumb: { backgroundColor: colors.card, boxShadow: shadows.thumb },
});
