import { ListRow, Stack, Text } from "../../components";
import { describeItemChanges } from "../../domain/library/csv/describeItemChanges";
import { getLibraryItemTitle } from "../../domain/library/libraryItem";
import { SECTION_LABELS } from "../../domain/sections";
import { formatMoney } from "../../utils/money";
import { LibraryItemRow } from "./LibraryItemRow";

function ImportedItemRow({ item }) {
  const costText = item.costCents === null ? null : `cost ${formatMoney(item.costCents)}`;
  return <LibraryItemRow item={item} details={[SECTION_LABELS[item.section], costText]} />;
}

function ChangedItemRow({ item, changes }) {
  const descriptions = describeItemChanges(item, changes).map(({ label, oldText, newText }) => (
    <Text key={label} variant="caption">
      {label}: {oldText} →{" "}
      <Text variant="label" color="text">
        {newText}
      </Text>
    </Text>
  ));
  return <ListRow title={getLibraryItemTitle(item)} subtitle={<Stack gap={2}>{descriptions}</Stack>} />;
}

/** The groups of an import plan, by the key of their rows in it. */
export const IMPORT_GROUPS = {
  changedItems: { label: "Changed", renderRow: (row) => <ChangedItemRow {...row} /> },
  newItems: { label: "New", renderRow: (item) => <ImportedItemRow item={item} /> },
  unchangedItems: { label: "Unchanged", renderRow: (item) => <ImportedItemRow item={item} /> },
  errors: {
    label: "Skipped",
    renderRow: ({ lineNumber, message }) => (
      <ListRow icon="alert-circle" iconColor="red" title={`Line ${lineNumber}`} subtitle={message} />
    ),
  },
};
