import { createTestContext } from "../../../dev/testing/createTestContext";
import { createSentEstimate, getTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem } from "../../../dev/testing/fixtures";
import { isChangedSinceSent } from "../../domain/estimates/estimateStatus";
import { addLineItems } from "./addLineItems";
import { createVariant } from "./copyEstimate";
import { isEstimateSendable, markEstimateSent } from "./estimateStatus";

let context;
let estimateId;

const isChanged = async () => isChangedSinceSent(await getTestEstimate(context, estimateId));
const addLine = (overrides) => addLineItems(context, { estimateId, lineItems: [buildLineItem(overrides)] });

beforeEach(async () => {
  context = await createTestContext();
  estimateId = await createSentEstimate(context);
});

test("an unchanged sent estimate is not sent again", async () => {
  expect(await isEstimateSendable(context, { estimateId })).toBe(false);
});

test("a new total marks a sent estimate as changed", async () => {
  await addLine();
  expect(await isChanged()).toBe(true);
});

test("sending it again clears the mark", async () => {
  await addLine();
  await markEstimateSent(context, { estimateId });
  expect(await isChanged()).toBe(false);
});

test("a changed estimate with an unpriced line cannot be sent again", async () => {
  await addLine();
  await addLine({ unitPriceCents: null });
  expect(await isEstimateSendable(context, { estimateId })).toBe(false);
});

test("a draft variant that is shared together with a sent estimate can be marked sent", async () => {
  await createVariant(context, { estimateId });
  expect(await isEstimateSendable(context, { estimateId, includesVariants: true })).toBe(true);
});
