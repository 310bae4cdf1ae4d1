import { act, screen } from "@testing-library/react-native";
import { strToU8 } from "fflate";

import { createTestContract } from "../../dev/testing/contractFixtures";
import { buildLineItem, createTestCustomer, createTestEstimate } from "../../dev/testing/fixtures";
import { createAcceptedJob, createJobInvoice } from "../../dev/testing/invoiceFixtures";
import { listAllLibraryItems } from "../../dev/testing/libraryFixtures";
import { addTestPhoto } from "../../dev/testing/mediaFixtures";
import { renderApp } from "../../dev/testing/renderApp";
import { addLineItems } from "../services/estimates/addLineItems";
import { getEstimateRecord } from "../services/estimates/getEstimateRecord";
import { listJobTemplates } from "../services/jobTemplates/jobTemplates";
import { STACK_ROUTES, TAB_ROUTES } from "./routes";

let mockNavigation;

// FileCleanup is mounted inside the navigation container, so its mock can pass the navigation object to the test.
jest.mock("../screens/backup/FileCleanup", () => ({
  FileCleanup() {
    mockNavigation = jest.requireActual("@react-navigation/native").useNavigation();
    return null;
  },
}));

async function createRecords(context) {
  const customerId = await createTestCustomer(context);
  const estimateId = await createTestEstimate(context, { customerId });
  await addLineItems(context, { estimateId, lineItems: [buildLineItem()], optionGroupName: "Patio" });
  const templates = await listJobTemplates(context, { unitSystem: "imperial" });
  const csvUri = context.device.files.getCacheUri("prices.csv");
  await context.device.files.writeBytes(csvUri, strToU8("Section,Name,Unit,Price\nLawn,Clover seed,lb,9\n"));
  return {
    customerId,
    estimateId,
    csvUri,
    acceptedEstimateId: await createAcceptedJob(context, 250_00),
    contractId: await createTestContract(context),
    invoiceId: (await createJobInvoice(context, 700_00)).id,
    jobTemplateId: templates.find(({ name }) => name === "Mulch bed").id,
    libraryItemId: (await listAllLibraryItems(context))[0].id,
    optionGroupId: (await getEstimateRecord(context, { estimateId })).optionGroups[0].id,
    photoId: (await addTestPhoto(context, { estimateId })).id,
  };
}

/** Maps each route name to `[expectedText, params]`. The text is absent from the route's loading and error states. */
function listRouteCases(records) {
  const { acceptedEstimateId, contractId, csvUri, customerId, estimateId, invoiceId, jobTemplateId } = records;
  const { libraryItemId, optionGroupId, photoId } = records;
  return {
    Contracts: ["This week"],
    Estimates: [/Q-0001/],
    Invoices: [/INV-0001/],
    Library: ["Templates"],
    More: ["Customers"],

    AddTrade: ["Hardscape"],
    AdjustPrices: ["Preview"],
    Backup: ["Payments"],
    Calculator: ["Order", { estimateId }],
    ContractDetail: ["Add visit", { contractId }],
    ContractForm: ["Save contract", { contractId }],
    CustomerDetail: ["Call", { customerId }],
    CustomerForm: ["Save customer", { customerId }],
    CustomerList: ["Lakeside Dental"],
    CustomerPicker: ["Lakeside Dental", { purpose: "newEstimate" }],
    DocumentPreview: [/Q-0001/, { kind: "estimate", estimateId }],
    EstimateDetail: ["View PDF", { estimateId }],
    EstimateEditor: ["Hardwood mulch", { estimateId }],
    EstimateTaxes: ["Save tax", { estimateId }],
    EstimateTotals: ["Materials", { estimateId }],
    ExtraFeeForm: ["Save fee", { estimateId }],
    Help: ["Help"],
    InvoiceDetail: ["$700.00", { invoiceId }],
    InvoiceExport: ["Export invoices"],
    LibraryImport: ["Clover seed", { uri: csvUri, fileName: "prices.csv" }],
    LibraryItemForm: ["Save item", { libraryItemId }],
    LibraryPicker: ["Custom line", { estimateId }],
    LineItemForm: ["Save line", { estimateId }],
    MaterialDefaults: ["Save"],
    MeasurementForm: ["Save area", { estimateId }],
    Numbering: ["Next quote number"],
    OptionGroup: ["Option name", { estimateId, optionGroupId }],
    OrderList: [/Q-0002/, { estimateId: acceptedEstimateId }],
    PastWork: ["No past work yet"],
    PaymentForm: ["Save payment", { invoiceId, kind: "payment" }],
    Photo: ["Caption", { photoId }],
    Present: ["Accept and sign", { estimateId }],
    PriceEntry: [/^(Materials|Labor) · /, { libraryItemIds: [libraryItemId] }],
    ProfileSection: ["Business name", { section: "business" }],
    ReminderSettings: ["Weekly backup"],
    Reports: ["Win rate"],
    Restore: ["Choose a backup"],
    SaveTemplate: ["Save template", { estimateId }],
    Settings: ["Numbering"],
    Sign: ["Your name", { estimateId }],
    Sketch: ["Save sketch", { estimateId }],
    TemplateEditor: ["Template name", { jobTemplateId }],
    TemplateItemPicker: ["New item", { jobTemplateId }],
    TemplateLineForm: ["Save line", { jobTemplateId, lineIndex: 0 }],
    TemplateList: ["Mulch bed"],
    TemplatePicker: ["Mulch bed", { estimateId }],
    TemplatePreview: ["Offer as an option", { estimateId, jobTemplateId }],
    UndecidedVisits: ["Past visits"],
    UnsentInvoices: ["Share INV-0001"],
    VisitForm: ["Save visit", { contractId, customerName: "Lakeside Dental" }],
    Walk: ["Start", { estimateId }],
  };
}

const TAB_NAMES = TAB_ROUTES.map(({ name }) => name);
const SCREEN_NAMES = STACK_ROUTES.map(({ name }) => name);

function openRoute(name, params) {
  const route = TAB_NAMES.includes(name) ? { name: "Tabs", params: { screen: name } } : { name, params };
  return act(() => mockNavigation.reset({ index: 0, routes: [route] }));
}

test("every registered route has a case", () => {
  expect(Object.keys(listRouteCases({})).sort()).toEqual([...TAB_NAMES, ...SCREEN_NAMES].sort());
});

test("every registered route renders its content", async () => {
  const { prepared: records } = await renderApp({ prepare: createRecords });
  await screen.findByText(/Q-0001/);
  for (const [name, [expectedText, params]] of Object.entries(listRouteCases(records))) {
    await openRoute(name, params);
    await screen.findAllByText(expectedText);
    expect(mockNavigation.getCurrentRoute().name).toBe(name);
  }
});
