import { useState } from "react";

import { Button, Screen } from "../../components";
import { LibraryFilters, NO_FILTER } from "../library/LibraryFilters";
import { LibraryItemRow } from "../library/LibraryItemRow";
import { LibraryList } from "../library/LibraryList";

/** Chooses the item of a new template line, or another item for the line at `lineIndex`. */
export function TemplateItemPickerScreen({ navigation, route }) {
  const { jobTemplateId, lineIndex } = route.params;
  const [filter, setFilter] = useState(NO_FILTER);

  // popTo replaces this screen when the line form is not below it.
  const chooseItem = (item) =>
    navigation.popTo("TemplateLineForm", { jobTemplateId, lineIndex, libraryItemId: item.id });

  return (
    <Screen
      title="Choose an item"
      header="close"
      layout="list"
      headerRight={
        <Button
          title="New item"
          icon="add"
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate("LibraryItemForm", { section: filter.section })}
        />
      }
      toolbar={<LibraryFilters filter={filter} onChange={setFilter} />}
    >
      <LibraryList
        filter={filter}
        onChangeFilter={setFilter}
        renderItem={(item) => <LibraryItemRow item={item} onPress={() => chooseItem(item)} />}
      />
    </Screen>
  );
}
