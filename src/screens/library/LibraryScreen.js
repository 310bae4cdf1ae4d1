import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";

import { ActionTile, ActionTileRow, Button, FloatingActionButton, Notice, Screen } from "../../components";
import { getLibrarySummary } from "../../services/library/getLibrarySummary";
import { countUnpricedItems, listUnpricedItemIds } from "../../services/library/libraryItems";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatCount } from "../../utils/text";
import { AdjustmentNotice } from "./AdjustmentNotice";
import { isFiltering, LibraryFilters, NO_FILTER } from "./LibraryFilters";
import { LibraryItemRow } from "./LibraryItemRow";
import { LibraryList } from "./LibraryList";
import { useSpreadsheetMenu } from "./useSpreadsheetMenu";

const EditableItemRow = memo(function EditableItemRow({ item }) {
  const navigation = useNavigation();
  return (
    <LibraryItemRow item={item} onPress={() => navigation.navigate("LibraryItemForm", { libraryItemId: item.id })} />
  );
});

export function LibraryScreen({ navigation }) {
  const [filter, setFilter] = useState(NO_FILTER);
  const { data: summary } = useServiceQuery(getLibrarySummary);
  const { data: unpricedCount = 0 } = useServiceQuery(countUnpricedItems, filter);
  const runService = useServiceRunner();
  const showSpreadsheetMenu = useSpreadsheetMenu();

  async function openPriceEntry() {
    navigation.navigate("PriceEntry", { libraryItemIds: await runService(listUnpricedItemIds, filter) });
  }

  const unpricedNotice = unpricedCount > 0 && (
    <Notice
      tone="amber"
      icon="pricetag"
      title={`${formatCount(unpricedCount, "item")} with no price`}
      action={{ title: "Type prices", onPress: openPriceEntry }}
    />
  );

  const overview = (
    <>
      <ActionTileRow>
        <ActionTile
          title="Templates"
          icon="layers-outline"
          color="blue"
          onPress={() => navigation.navigate("TemplateList")}
        />
        <ActionTile
          title="Adjust all"
          icon="trending-up"
          color="indigo"
          onPress={() => navigation.navigate("AdjustPrices")}
        />
        <ActionTile
          title="CSV"
          label="Import or export CSV"
          icon="swap-vertical"
          color="green"
          onPress={showSpreadsheetMenu}
        />
      </ActionTileRow>
      {summary?.undoablePercent ? <AdjustmentNotice percent={summary.undoablePercent} /> : null}
      {unpricedNotice}
    </>
  );

  return (
    <Screen
      title="Library"
      header="large"
      layout="list"
      headerRight={
        <Button
          title="Trades"
          variant="tinted"
          size="small"
          icon="add"
          label="Add a trade"
          onPress={() => navigation.navigate("AddTrade")}
        />
      }
      toolbar={<LibraryFilters filter={filter} onChange={setFilter} hasUnpricedChip />}
      floatingAction={
        <FloatingActionButton
          title="New item"
          onPress={() => navigation.navigate("LibraryItemForm", { section: filter.section })}
        />
      }
    >
      <LibraryList
        filter={filter}
        onChangeFilter={setFilter}
        header={isFiltering(filter) ? unpricedNotice : overview}
        renderItem={(item) => <EditableItemRow item={item} />}
      />
    </Screen>
  );
}
