import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findLibraryItemsByIds } from "../../database/repositories/libraryRepository";
import { buildOrderList } from "../../domain/orderList/buildOrderList";
import { loadEstimateRecord } from "./getEstimateRecord";

export function getOrderList({ database }, { estimateId }) {
  return database.runQuery(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    const libraryItemIds = record.lineItems.map((line) => line.libraryItemId).filter(Boolean);
    const libraryItems = await findLibraryItemsByIds(handle, libraryItemIds);
    return buildOrderList(record, {
      materialsByLibraryItemId: new Map(libraryItems.map((item) => [item.id, item.material])),
      materialDefaults: (await findBusinessProfile(handle)).materialDefaults,
    });
  });
}
