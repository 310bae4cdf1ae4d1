import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { listContentStyle } from "../screen/ScreenScroll";
import { QueryPlaceholder } from "../states/QueryView";
import { GroupedRow } from "./GroupedRow";

// FlashList anchors the first visible row by default, which scrolls a row inserted at the top out of view.
export const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized list drawn as cards. Items for which `isHeaderItem` is true are drawn between the cards. */
export function PagedList({
  query,
  renderRow,
  header,
  footer,
  empty = null,
  keyExtractor = (item) => item.id,
  isHeaderItem = (item) => item.isHeader === true,
}) {
  const { items, isPending, isPlaceholderData, loadNextPage } = query;
  const isCardBoundary = (index) => index < 0 || index >= items.length || isHeaderItem(items[index]);

  function renderItem({ item, index }) {
    if (isHeaderItem(item)) return <View style={styles.headerItem}>{renderRow(item, index)}</View>;
    return (
      <GroupedRow isFirst={isCardBoundary(index - 1)} isLast={isCardBoundary(index + 1)}>
        {renderRow(item, index)}
      </GroupedRow>
    );
  }

  return (
    <FlashList
      aria-busy={isPending || isPlaceholderData}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      getItemType={(item) => (isHeaderItem(item) ? "header" : "row")}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={<QueryPlaceholder query={query} empty={empty} />}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  headerItem: { paddingVertical: spacing.sm },
});
