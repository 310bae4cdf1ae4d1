import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { toggleItem } from "../../utils/toggleItem";
import { useIsLargeText } from "../basics/fontScale";
import { Row } from "../basics/Row";
import { FieldFrame } from "../fields/FieldFrame";
import { Chip } from "./Chip";

// Seven columns of 44 pt touch targets fit a 360 pt screen only with a narrower gap.
const getGridGap = (columnCount) => (columnCount < 7 ? spacing.sm : 3);
// Leaves part of the previous chip in view, to show that the line scrolls.
const SCROLL_MARGIN = 56;

/**
 * Chips wrap, scroll on one line (`isScrollable`) or fill `columnCount` equal columns. With `isMultiple`, `value` is an
 * array of option values.
 */
export function ChipGroup({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  isMultiple,
  isScrollable,
  columnCount,
  ...frameProps
}) {
  const scrollerRef = useRef(null);
  const isGrid = !useIsLargeText() && columnCount !== undefined;
  const gridInset = getGridGap(columnCount) / 2;
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : value === option.value);

  function selectOption(option) {
    return onChange(isMultiple ? toggleItem(value, option.value) : option.value);
  }

  function scrollToInitialSelection(option, { x }) {
    if (option.value === value) scrollerRef.current?.scrollTo({ x: Math.max(x - SCROLL_MARGIN, 0), animated: false });
  }

  function renderChip(option) {
    return (
      <View
        key={String(option.value)}
        onLayout={isScrollable ? (event) => scrollToInitialSelection(option, event.nativeEvent.layout) : undefined}
        style={
          isGrid
            ? [styles.gridCell, { padding: gridInset, flexBasis: `${Math.floor(100 / columnCount)}%` }]
            : styles.cell
        }
      >
        <Chip
          role={isMultiple ? "checkbox" : "radio"}
          label={option.label}
          icon={option.icon}
          iconColor={option.color}
          isSelected={isSelected(option)}
          isCompact={isGrid}
          onPress={() => selectOption(option)}
        />
      </View>
    );
  }

  const chips = (
    <Row
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      gap={isGrid ? 0 : spacing.sm}
      isWrapping={!isScrollable}
      style={isGrid && { margin: -gridInset }}
    >
      {options.map(renderChip)}
    </Row>
  );

  return (
    <FieldFrame label={isLabelHidden ? null : label} {...frameProps}>
      {isScrollable ? (
        <ScrollView
          ref={scrollerRef}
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
  cell: { maxWidth: "100%" },
  gridCell: { flexGrow: 1 },
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
