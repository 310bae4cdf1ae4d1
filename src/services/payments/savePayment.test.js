import { createTestContext } from "../../../dev/testing/createTestContext";
import { createAcceptedJob, createJobInvoice, recordTestPayment } from "../../../dev/testing/invoiceFixtures";
import { cancelEstimate } from "../estimates/estimateStatus";
import { getAccount } from "./account";
import { deletePayment, updatePayment } from "./savePayment";

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const changePayment = (payment, changes) => updatePayment(context, { ...payment, paymentId: payment.id, ...changes });

describe("with a balance of 1,150.35", () => {
  let invoiceId;
  beforeEach(async () => {
    invoiceId = (await createJobInvoice(context, 1150_35)).id;
  });

  const payAmount = (amountCents) => recordTestPayment(context, { invoiceId, amountCents });
  const readAccount = () => getAccount(context, { invoiceId });

  test("a payment of 1,150.36 is blocked", async () => {
    await expect(payAmount(1150_36)).rejects.toMatchObject({
      userMessage: "That is more than the $1,150.35 still owed.",
    });
  });

  test("a payment of 1,150.35 leaves zero and marks the invoice paid", async () => {
    await payAmount(1150_35);
    expect(await readAccount()).toMatchObject({ balanceCents: 0, invoice: { status: "paid" } });
  });

  test("two concurrent full payments are recorded once", async () => {
    await Promise.allSettled([payAmount(1150_35), payAmount(1150_35)]);
    expect((await readAccount()).payments).toHaveLength(1);
  });

  test.each([0, -5, 1.5])("an amount of %d cents is refused", async (amountCents) => {
    await expect(payAmount(amountCents)).rejects.toMatchObject({ userMessage: "Enter an amount above zero." });
  });

  test("lowering the final payment reopens the invoice", async () => {
    await changePayment(await payAmount(1150_35), { amountCents: 1150_00 });
    expect(await readAccount()).toMatchObject({ balanceCents: 35, invoice: { status: "open" } });
  });

  test("raising a payment above the balance is blocked", async () => {
    await expect(changePayment(await payAmount(100_00), { amountCents: 1150_36 })).rejects.toThrow("exceeds");
  });

  test("deleting the payment restores the balance", async () => {
    await deletePayment(context, { paymentId: (await payAmount(1150_35)).id });
    expect(await readAccount()).toMatchObject({ balanceCents: 1150_35, invoice: { status: "open", receivedCents: 0 } });
  });

  test("a refund is blocked while nothing is owed to the customer", async () => {
    await payAmount(100_00);
    await expect(recordTestPayment(context, { invoiceId, kind: "refund", amountCents: 1 })).rejects.toMatchObject({
      userMessage: "Nothing is owed to the customer.",
    });
  });
});

test("a deposit above the accepted total is blocked", async () => {
  const estimateId = await createAcceptedJob(context, 100_00);
  await expect(recordTestPayment(context, { estimateId, kind: "deposit", amountCents: 100_01 })).rejects.toThrow(
    "exceeds",
  );
});

describe("on a cancelled job with a partly refunded deposit", () => {
  let estimateId, deposit;
  beforeEach(async () => {
    estimateId = await createAcceptedJob(context, 2000_00);
    deposit = await recordTestPayment(context, { estimateId, kind: "deposit", amountCents: 500_00 });
    await cancelEstimate(context, { estimateId });
    await recordTestPayment(context, { estimateId, kind: "refund", amountCents: 400_00 });
  });

  test("a refund above the rest is blocked", async () => {
    await expect(recordTestPayment(context, { estimateId, kind: "refund", amountCents: 100_01 })).rejects.toThrow(
      "exceeds",
    );
  });

  test("the deposit cannot be deleted", async () => {
    await expect(deletePayment(context, { paymentId: deposit.id })).rejects.toThrow("receivedCents must be at least 0");
  });

  test("the deposit cannot drop below the refund", async () => {
    await expect(changePayment(deposit, { amountCents: 399_99 })).rejects.toThrow("receivedCents must be at least 0");
  });

  test("the deposit's note can still be corrected", async () => {
    await changePayment(deposit, { note: "No. 1042" });
    expect((await getAccount(context, { estimateId })).payments[0].note).toBe("No. 1042");
  });
});
