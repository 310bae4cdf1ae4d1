import { createEstimateSubject } from "../../../dev/testing/createEstimateSubject";
import { buildLineItem } from "../../../dev/testing/fixtures";
import { setOptionAccepted } from "../estimates/setOptionAccepted";
import { setDiscount } from "./estimateDetails";
import { saveExtraFee } from "./extraFees";
import { saveLineItem } from "./lineItems";
import { makeOptionRequired } from "./optionGroups";

const FIXED_DISCOUNT = { mode: "fixed", amountCents: 20_00 };

/** A $100 line, and a $100 line in the option "Patio". */
async function createSubjectWithOption() {
  const subject = await createEstimateSubject();
  await subject.runEdit(saveLineItem, {
    fields: buildLineItem(),
    option: { id: null, name: "Patio", isAccepted: true },
  });
  const [option] = (await subject.getRecord()).optionGroups;
  const untickOption = () => subject.runEdit(setOptionAccepted, { optionGroupId: option.id, isAccepted: false });
  const getTotal = async () => (await subject.getRecord()).totals.totalCents;
  return { ...subject, option, untickOption, getTotal };
}

test("a fee drops out with its option", async () => {
  const { runEdit, option, untickOption, getTotal } = await createSubjectWithOption();
  await runEdit(saveExtraFee, { fields: { kind: "dump", description: "", amountCents: 75_00 }, option });
  await untickOption();
  expect(await getTotal()).toBe(100_00);
});

test("a fixed discount drops out with its option", async () => {
  const { runEdit, option, untickOption, getTotal } = await createSubjectWithOption();
  await runEdit(setDiscount, { discount: FIXED_DISCOUNT, optionGroupId: option.id });
  await untickOption();
  expect(await getTotal()).toBe(100_00);
});

test("a percentage discount never depends on an option", async () => {
  const { runEdit, option, untickOption, getTotal } = await createSubjectWithOption();
  await runEdit(setDiscount, { discount: { mode: "percent", percent: "10" }, optionGroupId: option.id });
  await untickOption();
  expect(await getTotal()).toBe(90_00);
});

test("an option made part of the job keeps its lines and its discount", async () => {
  const { runEdit, option, untickOption, getTotal } = await createSubjectWithOption();
  await runEdit(setDiscount, { discount: FIXED_DISCOUNT, optionGroupId: option.id });
  await untickOption();
  await runEdit(makeOptionRequired, { optionGroupId: option.id });
  expect(await getTotal()).toBe(180_00);
});

test("a line that stops being optional keeps the discount that went with it", async () => {
  const { runEdit, getRecord, option, getTotal } = await createSubjectWithOption();
  await runEdit(setDiscount, { discount: FIXED_DISCOUNT, optionGroupId: option.id });
  await runEdit(saveLineItem, { lineItemId: (await getRecord()).lineItems[1].id, fields: {}, option: null });
  expect(await getTotal()).toBe(180_00);
});
