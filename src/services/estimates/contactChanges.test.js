import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestCustomer } from "../../../dev/testing/fixtures";
import { createAcceptedJob } from "../../../dev/testing/invoiceFixtures";
import { updateCustomer } from "../customers/editCustomer";
import { buildEstimateDocument } from "../documents/buildEstimateDocument";
import { getOrderList } from "./getOrderList";

describe("contact details that are added after acceptance", () => {
  const values = { name: "Lakeside Dental", email: "office@example.com", siteAddress: "8 Shoreline Drive" };
  let context;
  let estimateId;

  beforeEach(async () => {
    context = await createTestContext();
    const customerId = await createTestCustomer(context);
    estimateId = await createAcceptedJob(context, 100_00, { customerId });
    await updateCustomer(context, { customerId, values });
  });

  test("address the estimate's email", async () => {
    expect((await buildEstimateDocument(context, { estimateId })).email.recipient).toBe(values.email);
  });

  test("are on the order list", async () => {
    expect((await getOrderList(context, { estimateId })).siteAddress).toBe(values.siteAddress);
  });
});
