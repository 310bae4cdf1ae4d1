import { getCurrentDate } from "../../src/services/clock";
import { createContract } from "../../src/services/contracts/saveContract";
import { updateEstimateDetails } from "../../src/services/editor/estimateDetails";
import { acceptEstimate } from "../../src/services/estimates/acceptEstimate";
import { addLineItems } from "../../src/services/estimates/addLineItems";
import { convertEstimateToInvoice } from "../../src/services/invoices/convertEstimateToInvoice";
import { saveMeasurement } from "../../src/services/measurements/saveMeasurement";
import { recordPayment } from "../../src/services/payments/savePayment";
import { buildContractLines, buildContractTerms } from "../testing/contractFixtures";
import { buildLineItem, createTestCustomer, createTestEstimate } from "../testing/fixtures";
import { addBusiness } from "./business";

const CUSTOMERS = [
  {
    name: "The Willowbrook Estates Homeowners and Residents Association",
    siteAddress: "12500 North Willowbrook Meadows Boulevard, Building 14, Sun Prairie, WI",
    email: "grounds.and.maintenance.committee@willowbrook-estates.example",
  },
  { name: "株式会社さくら造園 東京都世田谷区支店", siteAddress: "東京都世田谷区桜新町一丁目" },
  { name: "Александра Константинопольская", siteAddress: "شارع الحديقة ١٢" },
];
const MEASUREMENT = {
  label: "Meadow between the clubhouse and the retention pond",
  method: "rectangle",
  dimensionA: "9999.5",
  dimensionB: "8888",
};
// With OPTION_LINE, these add up to $99,999,999.99.
const LINE_ITEMS = [
  { description: "Remove the old timber retaining wall behind the clubhouse", unitPriceCents: 87_654_321_00 },
  { description: "日本庭園の石組みと枯山水", section: "planting", costClass: "labor", unitPriceCents: 1_000_000_00 },
];
const OPTION_LINE = { description: "Bluestone terrace", section: "hardscape", unitPriceCents: 11_345_678_99 };

async function createLargeEstimate(context, customerId) {
  const estimateId = await createTestEstimate(context, { customerId, lineItems: LINE_ITEMS });
  const title = "Complete renovation of the entrance, clubhouse and pond gardens";
  await updateEstimateDetails(context, { estimateId, changes: { title } });
  await saveMeasurement(context, { estimateId, values: MEASUREMENT });
  await addLineItems(context, {
    estimateId,
    lineItems: [buildLineItem(OPTION_LINE)],
    optionGroupName: "Bluestone terrace with a seating wall and lighting",
  });
  return estimateId;
}

/** Long names, non-Latin text and eight-figure amounts. Each customer has a draft, an invoiced job and a contract. */
export async function addExtremes(context) {
  await addBusiness(context, {
    name: "Evergreen Landscape Architecture and Grounds Maintenance",
    depositPercent: "25",
  });
  for (const customer of CUSTOMERS) {
    const customerId = await createTestCustomer(context, customer);
    const estimateId = await createLargeEstimate(context, customerId);
    await acceptEstimate(context, { estimateId, acceptanceNote: "Approved by the board" });
    const date = getCurrentDate(context);
    await recordPayment(context, { estimateId, kind: "deposit", amountCents: 11_111_111_11, date, method: "transfer" });
    await convertEstimateToInvoice(context, { estimateId });
    await createLargeEstimate(context, customerId);
    const title = "Mowing, edging and seasonal bed maintenance";
    const terms = buildContractTerms({ title, lineItems: buildContractLines(99_999_999_99) });
    await createContract(context, { customerId, terms });
  }
}
