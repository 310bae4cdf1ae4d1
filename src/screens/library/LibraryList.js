import { useNavigation } from "@react-navigation/native";

import { EmptyState, insertHeaderItems, PagedList, SectionHeader } from "../../components";
import { SECTION_LABELS } from "../../domain/sections";
import { listLibraryItems } from "../../services/library/libraryItems";
import { usePagedServiceQuery } from "../../state/useServiceQuery";
import { sectionStyles } from "../../theme";
import { isFiltering, NO_FILTER } from "./LibraryFilters";

function EmptyLibrary({ filter, onChangeFilter }) {
  const navigation = useNavigation();
  if (!isFiltering(filter)) {
    return (
      <EmptyState
        illustration="library"
        title="Your library is empty"
        message="Add a trade to get its usual materials and services, ready for your prices."
        action={{ title: "Add a trade", icon: "add", onPress: () => navigation.navigate("AddTrade") }}
      />
    );
  }
  const isFullyPriced = filter.isUnpricedOnly && !isFiltering({ ...filter, isUnpricedOnly: false });
  return (
    <EmptyState
      illustration={isFullyPriced ? "library" : "search"}
      title={isFullyPriced ? "Everything has a price" : "No items match"}
      message={isFullyPriced ? "Your library is ready for quoting." : "Try another word, or fewer filters."}
      secondaryAction={{ title: "Show all items", onPress: () => onChangeFilter(NO_FILTER) }}
    />
  );
}

/** The library items that match `filter`, under section headers. */
export function LibraryList({ filter, onChangeFilter, renderItem, header }) {
  const query = usePagedServiceQuery(listLibraryItems, filter);

  function renderRow(row) {
    if (!row.isHeader) return renderItem(row);
    const { icon, color } = sectionStyles[row.section];
    return <SectionHeader title={SECTION_LABELS[row.section]} icon={icon} iconColor={color} />;
  }

  return (
    <PagedList
      // A new filter starts at the top of the list.
      key={[filter.section, filter.isUnpricedOnly, filter.searchText === ""].join()}
      query={{ ...query, items: insertHeaderItems(query.items, "section") }}
      renderRow={renderRow}
      header={header}
      empty={<EmptyLibrary filter={filter} onChangeFilter={onChangeFilter} />}
    />
  );
}
