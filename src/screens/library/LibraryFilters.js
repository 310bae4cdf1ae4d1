import { ChipGroup, SearchField } from "../../components";
import { SECTION_OPTIONS } from "../../components/sectionOptions";

export const NO_FILTER = { searchText: "", section: null, isUnpricedOnly: false };

const UNPRICED = "unpriced";
const UNPRICED_OPTION = { value: UNPRICED, label: "Unpriced" };

export function isFiltering({ searchText, section, isUnpricedOnly }) {
  return searchText.trim() !== "" || section !== null || isUnpricedOnly;
}

/** A search field over a row of chips. Unpriced combines with a section; choosing a section replaces the last one. */
export function LibraryFilters({ filter, onChange, hasUnpricedChip }) {
  function changeChips(values) {
    const section = values.findLast((value) => value !== UNPRICED) ?? null;
    onChange({ ...filter, section, isUnpricedOnly: values.includes(UNPRICED) });
  }

  return (
    <>
      <SearchField
        placeholder="Search library"
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup
        label="Filters"
        isLabelHidden
        isMultiple
        isScrollable
        options={hasUnpricedChip ? [UNPRICED_OPTION, ...SECTION_OPTIONS] : SECTION_OPTIONS}
        value={[filter.isUnpricedOnly && UNPRICED, filter.section].filter(Boolean)}
        onChange={changeChips}
      />
    </>
  );
}
