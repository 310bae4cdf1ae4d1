import { createTestContext } from "../../../dev/testing/createTestContext";
import { signTestEstimate } from "../../../dev/testing/estimateFixtures";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { addTestPhoto, setTestLogo } from "../../../dev/testing/mediaFixtures";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { buildInvoiceDocument } from "../invoices/buildInvoiceDocument";
import { convertEstimateToInvoice } from "../invoices/convertEstimateToInvoice";
import { buildEstimateDocument } from "./buildEstimateDocument";

let context;
let estimateId;
let record;

const buildHtml = async () => (await buildEstimateDocument(context, { estimateId })).html;
const getUri = (relativePath) => context.device.files.getDocumentUri(relativePath);
const removeFile = (relativePath) => context.device.files.remove(getUri(relativePath));

beforeEach(async () => {
  context = await createTestContext();
  await setTestLogo(context);
  estimateId = await createTestEstimate(context);
  await addTestPhoto(context, { estimateId, caption: "Front bed" });
  await addTestPhoto(context, { estimateId, caption: "Side gate" });
  await signTestEstimate(context, estimateId);
  record = await getEstimateRecord(context, { estimateId });
});
afterEach(() => context.device.controls.dispose());

test("a missing photo is left out, and the others print", async () => {
  await removeFile(record.photos[0].relativePath);
  const html = await buildHtml();
  expect(["Front bed", "Side gate"].filter((caption) => html.includes(caption))).toEqual(["Side gate"]);
});

test("a photo that cannot be decoded does not block the document", async () => {
  await context.device.files.writeBytes(getUri(record.photos[0].relativePath), new Uint8Array(8));
  expect(await buildHtml()).toContain("Side gate");
});

test("an estimate whose signature file is missing still prints as signed", async () => {
  await removeFile(record.signatureFile.relativePath);
  expect(await buildHtml()).toContain("Signed on screen");
});

test("an invoice prints without its missing logo", async () => {
  const invoice = await convertEstimateToInvoice(context, { estimateId });
  await removeFile(record.business.logoPath);
  expect((await buildInvoiceDocument(context, { invoiceId: invoice.id })).html).not.toContain("<img");
});
