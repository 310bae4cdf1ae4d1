import { createTestContract } from "../../dev/testing/contractFixtures";
import { createTestContext } from "../../dev/testing/createTestContext";
import { createSentEstimate } from "../../dev/testing/estimateFixtures";
import { createTestEstimate } from "../../dev/testing/fixtures";
import { createJobInvoice } from "../../dev/testing/invoiceFixtures";
import { listAllPages } from "../../dev/testing/listAllPages";
import { createPickedImage } from "../../dev/testing/mediaFixtures";
import { getSeedItem } from "../domain/library/seeds/seedItems";
import { addVisit } from "./contracts/editVisit";
import { listContractVisits, listUndecidedVisits, listWeekVisits } from "./contracts/listVisits";
import { listContracts } from "./contracts/readContracts";
import { listCustomers } from "./customers/listCustomers";
import { listEstimates } from "./estimates/listEstimates";
import { listInvoices } from "./invoices/listInvoices";
import { listLibraryItems, saveLibraryItem } from "./library/libraryItems";
import { addPhotos } from "./media/addPhotos";
import { listPastWorkPhotos } from "./media/pastWork";

const ROW_COUNT = 5;
const PAGE_SIZE = 2;

let context;
let contractId;

// The rows of each list have equal names, dates or timestamps, so that a page boundary falls between ties.
beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12" });
  contractId = await createTestContract(context);
  for (let index = 0; index < ROW_COUNT; index += 1) {
    await createTestContract(context, { endDate: index % 2 === 0 ? "2027-10-31" : null });
    await createTestEstimate(context);
    await createSentEstimate(context);
    await createJobInvoice(context, 100_00);
    await addVisit(context, { contractId, date: "2027-05-11" });
    await addPhotos(context, { estimateId: null, kind: "pastWork", images: [await createPickedImage(context)] });
    await saveLibraryItem(context, { ...getSeedItem("hardwood-mulch", "imperial"), id: `item-${index}` });
  }
});

test.each([
  ["draft estimates", listEstimates, { status: "draft" }],
  ["sent estimates", listEstimates, { status: "sent" }],
  ["an estimate search", listEstimates, { searchText: "lake" }],
  ["invoices", listInvoices, { filter: "open" }],
  ["an invoice search", listInvoices, { searchText: "inv" }],
  ["customers", listCustomers, {}],
  ["a customer search", listCustomers, { searchText: "k" }],
  ["contracts", listContracts, {}],
  ["a contract search", listContracts, { searchText: "lake" }],
  ["the library", listLibraryItems, {}],
  ["a library search", listLibraryItems, { searchText: "mulch" }],
  ["the week's visits", listWeekVisits, {}],
  ["undecided visits", listUndecidedVisits, {}],
  ["a contract's past visits", listContractVisits, { isUpcoming: false }],
  ["a contract's upcoming visits", listContractVisits, { isUpcoming: true }],
  ["past work", listPastWorkPhotos, {}],
])("the pages of %s join to the whole list", async (_name, service, criteria) => {
  const params = service === listContractVisits ? { ...criteria, contractId } : criteria;
  const expectedRows = await service(context, { ...params, limit: 1000 });

  const rows = await listAllPages(context, service, { ...params, limit: PAGE_SIZE });

  expect(rows.length).toBeGreaterThanOrEqual(ROW_COUNT);
  expect(rows).toEqual(expectedRows);
});
