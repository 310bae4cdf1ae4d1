import { createTestContext } from "../../../dev/testing/createTestContext";
import { createSentEstimate, signTestEstimate } from "../../../dev/testing/estimateFixtures";
import { createTestCustomer, createTestEstimate, updateTestProfile } from "../../../dev/testing/fixtures";
import { advanceCounter } from "../../database/repositories/counterRepository";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { updateEstimateDetails } from "../editor/estimateDetails";
import { convertEstimateToInvoice } from "../invoices/convertEstimateToInvoice";
import { createVariant } from "./copyEstimate";
import { declineEstimate, markEstimateSent } from "./estimateStatus";
import { getEstimateSummary, listEstimates } from "./listEstimates";

let context;

const listPage = (params) => listEstimates(context, { status: "draft", limit: 30, ...params });
const listNumbers = async (params) => (await listPage(params)).map((row) => formatQuoteNumber(row.quoteNumber));

async function createSentJobWithTwoVariants() {
  const estimateId = await createTestEstimate(context);
  await createVariant(context, { estimateId });
  await markEstimateSent(context, { estimateId, includesVariants: true });
  return estimateId;
}

beforeEach(async () => {
  context = await createTestContext();
});

test("estimates are listed newest first by number, also past Q-9999", async () => {
  await context.database.runTransaction((handle) => advanceCounter(handle, "quote", 9999));
  await createTestEstimate(context);
  await createVariant(context, { estimateId: await createTestEstimate(context) });
  expect(await listNumbers()).toEqual(["Q-10001", "Q-10000", "Q-9999"]);
});

test("a page starts after the given row", async () => {
  for (let count = 0; count < 3; count += 1) await createTestEstimate(context);
  expect(await listNumbers({ afterRow: { quoteNumber: 3 }, limit: 1 })).toEqual(["Q-0002"]);
});

test("the sent variants of a job are one row", async () => {
  await createSentJobWithTwoVariants();
  expect(await listPage({ status: "sent" })).toMatchObject([{ quoteNumber: 1, variantCount: 2 }]);
});

test("a replaced estimate stays under accepted with the number of its replacement", async () => {
  const estimateId = await createTestEstimate(context);
  await signTestEstimate(context, estimateId);
  await signTestEstimate(context, await createVariant(context, { estimateId }));
  expect((await listPage({ status: "accepted" })).map((row) => row.replacedByQuoteNumber)).toEqual([null, 2]);
});

test.each([
  ["nunez", ["Q-0002"]],
  ["Q-0001", ["Q-0001"]],
  ["q2", ["Q-0002"]],
  ["%", []],
  ["' OR 1=1 --", []],
])("a search for %s covers every status and finds %j", async (searchText, expectedNumbers) => {
  await createTestEstimate(context);
  await createSentEstimate(context, { customerId: await createTestCustomer(context, { name: "Jardín Núñez" }) });
  expect(await listNumbers({ searchText })).toEqual(expectedNumbers);
});

test.each([
  ["Café terrace", "Café"],
  ["Café terrace", "cafe"],
  ["Dana’s patio", "Dana’s"],
])("the title %s is found by a search for %s", async (title, searchText) => {
  await updateEstimateDetails(context, { estimateId: await createTestEstimate(context), changes: { title } });

  expect(await listNumbers({ searchText })).toEqual(["Q-0001"]);
});

describe("getEstimateSummary", () => {
  const getTotals = async (status) => (await getEstimateSummary(context, { status })).totals;

  test("counts a job with variants once", async () => {
    await createSentJobWithTwoVariants();
    expect(await getTotals("sent")).toEqual([{ currency: "USD", jobCount: 1, totalCents: 100_00 }]);
  });

  test("does not count a variant that was not chosen as lost", async () => {
    await signTestEstimate(context, await createSentJobWithTwoVariants());
    expect(await getTotals("declined")).toEqual([]);
  });

  test("does not count a won job as lost when a change to it is declined", async () => {
    const estimateId = await createTestEstimate(context);
    await signTestEstimate(context, estimateId);
    await declineEstimate(context, { estimateId: await createVariant(context, { estimateId }) });
    expect(await getTotals("declined")).toEqual([]);
  });

  test("keeps currencies apart", async () => {
    await createTestEstimate(context);
    await updateTestProfile(context, { currency: "CAD" });
    await createTestEstimate(context);
    expect((await getTotals("draft")).map((total) => total.totalCents)).toEqual([100_00, 100_00]);
  });
});

test("an accepted job's row has the status of its invoice", async () => {
  const estimateId = await createTestEstimate(context);
  await signTestEstimate(context, estimateId);
  await convertEstimateToInvoice(context, { estimateId });
  expect(await listPage({ status: "accepted" })).toMatchObject([{ invoiceStatus: "open" }]);
});
