import { WALK_SCRIPTS } from "../../../dev/fakeLocation";
import { createPngBytes } from "../../../dev/fakes/createPngBytes";
import { createTestContext } from "../../../dev/testing/createTestContext";
import {
  buildLineItem,
  buildTax,
  createTestCustomer,
  createTestEstimate,
  updateTestProfile,
} from "../../../dev/testing/fixtures";
import { buildRectangleValues } from "../../../dev/testing/measurementFixtures";
import { addTestPhoto, createPickedImage, setTestLogo } from "../../../dev/testing/mediaFixtures";
import { measureWalk } from "../../domain/measurement/measureWalk";
import { createWalkMeasurement } from "../../domain/measurement/walkMeasurement";
import { updateCustomer } from "../customers/editCustomer";
import { updateEstimateDetails } from "../editor/estimateDetails";
import { acceptEstimate } from "../estimates/acceptEstimate";
import { addLineItems } from "../estimates/addLineItems";
import { createVariant } from "../estimates/copyEstimate";
import { declineEstimate, markEstimateSent } from "../estimates/estimateStatus";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { saveLibraryItem } from "../library/libraryItems";
import { adjustLibraryPrices } from "../library/priceAdjustment";
import { saveMeasurement } from "../measurements/saveMeasurement";
import { buildEstimateDocument } from "./buildEstimateDocument";

let context;

beforeEach(async () => {
  context = await createTestContext({ profile: { taxes: [buildTax()] } });
});
afterEach(() => context.device.controls.dispose());

const buildHtml = async (params) => (await buildEstimateDocument(context, params)).html;

async function buildText(params) {
  return (await buildHtml(params)).replace(/<style>.*<\/style>|<[^>]+>/gs, " ").replace(/\s+/g, " ");
}

/** One section of $80 + $45 + a $75 second section, and a $500 option of two lines. */
async function createDetailedEstimate(priceDetail) {
  const estimateId = await createTestEstimate(context, {
    lineItems: [
      { quantity: "2", unitPriceCents: 40_00, unitCostCents: 13_37 },
      { description: "Spread mulch", unitPriceCents: 45_00 },
      { description: "Boxwood", section: "planting", unitPriceCents: 75_00 },
    ],
  });
  const lineItems = [320_00, 180_00].map((unitPriceCents) => buildLineItem({ unitPriceCents, unitCostCents: 99_71 }));
  await addLineItems(context, { estimateId, lineItems, optionGroupName: "Patio" });
  await updateEstimateDetails(context, { estimateId, changes: { priceDetail } });
  return estimateId;
}

describe("price detail", () => {
  test.each([
    ["itemized", ["$40.00", "$80.00", "$125.00", "$320.00", "$500.00"], []],
    ["sections", ["$125.00", "$500.00"], ["$40.00", "$80.00", "$320.00"]],
    ["single", ["$200.00", "$500.00"], ["$40.00", "$80.00", "$125.00", "$75.00", "$320.00"]],
  ])("%s prints only its own prices, also in a comparison", async (priceDetail, shownPrices, hiddenPrices) => {
    const estimateId = await createDetailedEstimate(priceDetail);
    await createVariant(context, { estimateId });

    const text = await buildText({ estimateId, includesVariants: true });

    expect([...shownPrices, ...hiddenPrices].filter((price) => text.includes(price))).toEqual(shownPrices);
  });
});

test("no cost reaches the document or its email", async () => {
  const estimateId = await createDetailedEstimate("itemized");
  await createVariant(context, { estimateId });

  const document = await buildEstimateDocument(context, { estimateId, includesVariants: true });

  expect(JSON.stringify(document)).not.toMatch(/13\.?37|26\.?74|99\.?71|cost/i);
});

test("isFirstPageOnly keeps page one and drops the itemized lines", async () => {
  const estimateId = await createDetailedEstimate("itemized");

  const text = await buildText({ estimateId, isFirstPageOnly: true });

  expect(text).toContain("Itemized lines follow.");
  expect(text).not.toContain("Boxwood");
});

test("the notes on a customer stay private", async () => {
  const customerId = await createTestCustomer(context, { notes: "Slow to pay" });
  const estimateId = await createTestEstimate(context, { customerId });

  expect(await buildHtml({ estimateId })).not.toContain("Slow to pay");
});

test.each([
  ["no lines", []],
  ["an unpriced line", [{ unitPriceCents: null }]],
])("an estimate with %s is marked Draft and has no signature line", async (_description, lineItems) => {
  const text = await buildText({ estimateId: await createTestEstimate(context, { lineItems }) });

  expect(text).toContain("Q-0001 Draft");
  expect(text).not.toContain("Accepted by");
});

test("a fully priced draft is not marked Draft", async () => {
  expect(await buildText({ estimateId: await createTestEstimate(context) })).not.toMatch(/draft/i);
});

test("a walked area prints its band and the estimate-grade label", async () => {
  const estimateId = await createTestEstimate(context);
  const values = createWalkMeasurement(measureWalk(WALK_SCRIPTS.good.createFixes(0)), "imperial");
  await saveMeasurement(context, { estimateId, values });

  expect(await buildText({ estimateId })).toMatch(/± [\d,]+ sq ft Estimate-grade measurement, not a survey/);
});

test("an acceptance by phone prints no signature and keeps its note private", async () => {
  const estimateId = await createTestEstimate(context);
  await acceptEstimate(context, { estimateId, acceptanceNote: "Haggled, then agreed" });

  const text = await buildText({ estimateId });

  expect(text).toContain("Accepted without a signature");
  expect(text).not.toContain("Haggled");
});

test("a signed estimate is identical after its areas, customer, library, logo and tax rate have changed", async () => {
  const libraryItem = { section: "lawn", trade: "lawnCare", name: "Sod", pricingMode: "unit", unit: "sq ft" };
  await saveLibraryItem(context, { ...libraryItem, id: "sod", priceCents: 100_00, costClass: "materials" });
  await setTestLogo(context, createPngBytes({ width: 4 }));
  const estimateId = await createTestEstimate(context, { lineItems: [{ libraryItemId: "sod" }] });
  const measurementId = await saveMeasurement(context, { estimateId, values: buildRectangleValues(20, 10) });
  await addTestPhoto(context, { estimateId, caption: "Front bed" });
  const { uri: signatureUri } = await createPickedImage(context);
  await acceptEstimate(context, { estimateId, signatureUri, signerName: "Dana Lake" });
  const signedHtml = await buildHtml({ estimateId });

  const variantId = await createVariant(context, { estimateId });
  await saveMeasurement(context, { estimateId: variantId, measurementId, values: buildRectangleValues(50, 30) });
  await adjustLibraryPrices(context, { percent: "10" });
  await setTestLogo(context, createPngBytes({ width: 9 }));
  const { customer } = await getEstimateRecord(context, { estimateId });
  await updateCustomer(context, { customerId: customer.id, values: { name: "Harbor Dental" } });
  await updateTestProfile(context, { taxes: [buildTax({ ratePercent: "12" })] });

  expect(await buildText({ estimateId: variantId })).toMatch(/Harbor Dental.*1,500 sq ft/);
  expect(await buildHtml({ estimateId })).toBe(signedHtml);
});

describe("a comparison", () => {
  test("leaves out declined and unfinished variants", async () => {
    const estimateId = await createTestEstimate(context);
    const declinedId = await createVariant(context, { estimateId });
    await markEstimateSent(context, { estimateId: declinedId });
    await declineEstimate(context, { estimateId: declinedId });
    const unfinishedId = await createVariant(context, { estimateId });
    await addLineItems(context, { estimateId: unfinishedId, lineItems: [buildLineItem({ unitPriceCents: null })] });
    await createVariant(context, { estimateId });

    const { email } = await buildEstimateDocument(context, { estimateId, includesVariants: true });

    expect(email.subject).toBe("Estimates Q-0001 and Q-0004 from Evergreen Yard Co.");
  });

  test("leaves out a draft whose valid-until date has passed", async () => {
    const outdatedId = await createTestEstimate(context);
    context.device.controls.setDate("2028-01-10");
    const estimateId = await createVariant(context, { estimateId: outdatedId });

    expect(await buildText({ estimateId, includesVariants: true })).not.toContain("Q-0001");
  });

  test("lists only the lines that differ", async () => {
    const estimateId = await createTestEstimate(context);
    const variantId = await createVariant(context, { estimateId });
    await addLineItems(context, { estimateId: variantId, lineItems: [buildLineItem({ description: "Steel edging" })] });

    expect(await buildText({ estimateId, includesVariants: true })).toContain("What differs Steel edging — 1 Work");
  });

  test("embeds a photo that the variants share once", async () => {
    const estimateId = await createTestEstimate(context);
    await addTestPhoto(context, { estimateId });
    await createVariant(context, { estimateId });

    expect((await buildHtml({ estimateId, includesVariants: true })).match(/<img/g)).toHaveLength(1);
  });
});

test("an estimate with a deposit says how to pay it", async () => {
  await context.device.controls.dispose();
  context = await createTestContext({ profile: { depositPercent: "20", paymentInstructions: "BSB 062-000" } });
  const estimateId = await createDetailedEstimate("itemized");
  expect(await buildText({ estimateId })).toContain("How to pay the deposit BSB 062-000");
});

describe("a revision", () => {
  const REVISION_NOTE = "This replaces Q-0001, accepted at $108.00. The price is the same.";

  async function createRevision() {
    const estimateId = await createTestEstimate(context);
    await acceptEstimate(context, { estimateId, acceptanceNote: "Said yes by phone" });
    return createVariant(context, { estimateId });
  }

  test("names what it replaces in its email", async () => {
    const { email } = await buildEstimateDocument(context, { estimateId: await createRevision() });
    expect(email.body).toContain(REVISION_NOTE);
  });

  test("still prints what it replaced once it is accepted", async () => {
    const estimateId = await createRevision();
    await acceptEstimate(context, { estimateId, acceptanceNote: "Said yes by phone" });
    expect(await buildText({ estimateId })).toContain(REVISION_NOTE);
  });
});
