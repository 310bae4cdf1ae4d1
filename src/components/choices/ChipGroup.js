import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Row } from "../basics/Row";
import { FieldFrame } from "../fields/FieldFrame";
import { Chip } from "./Chip";

/** With `isMultiple`, `value` is an array of option values. */
export function ChipGroup({ label, isLabelHidden, options, value, onChange, isMultiple, isScrollable, ...frameProps }) {
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : value === option.value);

  function selectOption(option) {
    if (!isMultiple) return onChange(option.value);
    return onChange(isSelected(option) ? value.filter((item) => item !== option.value) : [...value, option.value]);
  }

  const chips = (
    <Row role={isMultiple ? "group" : "radiogroup"} aria-label={label} gap={spacing.sm} isWrapping={!isScrollable}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? "checkbox" : "radio"}
          label={option.label}
          icon={option.icon}
          isSelected={isSelected(option)}
          onPress={() => selectOption(option)}
        />
      ))}
    </Row>
  );

  return (
    <FieldFrame label={isLabelHidden ? null : label} {...frameProps}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
