import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findLibraryItemsByIds } from "../../database/repositories/libraryRepository";
import { customersTable } from "../../database/tables";
import { buildOrderList } from "../../domain/orderList/buildOrderList";
import { loadEstimateRecord } from "./getEstimateRecord";

export function getOrderList({ database }, { estimateId }) {
  return database.runQuery(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    const libraryItemIds = record.lineItems.map((line) => line.libraryItemId).filter(Boolean);
    const libraryItems = await findLibraryItemsByIds(handle, libraryItemIds);
    // A delivery needs the current address and phone number, not those of the snapshot.
    const business = await findBusinessProfile(handle);
    const customer = await customersTable.findById(handle, record.estimate.customerId);
    const currentRecord = { ...record, business, customer };
    return buildOrderList(currentRecord, {
      materialsByLibraryItemId: new Map(libraryItems.map((item) => [item.id, item.material])),
      materialDefaults: business.materialDefaults,
    });
  });
}
