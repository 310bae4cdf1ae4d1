import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { buildEstimateDocument } from "./buildEstimateDocument";
import { emailDocument, openDocument, shareDocument } from "./sendDocument";

let context;

afterEach(() => context.device.controls.dispose());

async function createRequest({ customer, profile } = {}) {
  context = await createTestContext({ profile });
  const estimateId = await createTestEstimate(context, { customerId: await createTestCustomer(context, customer) });
  return { buildDocument: buildEstimateDocument, params: { estimateId } };
}

const getLastArgument = (methodName) => context.device.controls.getCalls(methodName).at(-1)[0];
const getFileName = (uri) => decodeURIComponent(uri.split("/").at(-1));

test.each([
  ["Lakeside Dental", "Q-0001 Lakeside Dental.pdf"],
  ["Jardín Núñez", "Q-0001 Jardín Núñez.pdf"],
  ["../Lot 4/5: #2?", "Q-0001 .. Lot 4 5 2.pdf"],
])("the PDF for %s is shared as %s", async (name, expectedFileName) => {
  const request = await createRequest({ customer: { name } });

  await shareDocument(context, request);

  expect(getFileName(getLastArgument("sharing.shareFile").uri)).toBe(expectedFileName);
});

test("the page has the business's paper size", async () => {
  const request = await createRequest({ profile: { paperSize: "a4" } });

  await shareDocument(context, request);

  expect(getLastArgument("printing.printToFile")).toMatchObject({ widthPt: 595, heightPt: 842 });
});

test("the email is addressed to the customer, with a subject, the total and the PDF", async () => {
  const request = await createRequest({ customer: { email: "office@lakeside.example" } });

  await emailDocument(context, request);

  expect(getLastArgument("mail.compose")).toEqual({
    recipients: ["office@lakeside.example"],
    subject: "Estimate Q-0001 from Evergreen Yard Co.",
    body: expect.stringContaining("The total is $100.00"),
    attachmentUris: [expect.stringMatching(/Dental\.pdf$/)],
  });
});

test("the email has no recipient when the customer has no address", async () => {
  const request = await createRequest();

  await emailDocument(context, request);

  expect(getLastArgument("mail.compose").recipients).toEqual([]);
});

test("a phone with no PDF viewer gets the share sheet", async () => {
  const request = await createRequest();
  context.device.controls.failNext("sharing.previewFile");

  await openDocument(context, request);

  expect(getLastArgument("sharing.shareFile").mimeType).toBe("application/pdf");
});

test("nothing is shared when printing fails", async () => {
  const request = await createRequest();
  context.device.controls.failNext("printing.printToFile");

  await expect(shareDocument(context, request)).rejects.toThrow();

  expect(context.device.controls.getCalls("sharing.shareFile")).toEqual([]);
});
