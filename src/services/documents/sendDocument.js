import { PAGE_MARGIN_PT, PAPER_SIZES } from "../../documents/paperSizes";
import { toSafeFileName } from "../../utils/text";

const PDF_MIME_TYPE = "application/pdf";

// Each function takes `{ buildDocument, params }`. `buildDocument(context, params)` is a service that resolves to
// `{ html, paperSize, fileName, email: { recipient, subject, body } }`.

/** The PDF stays in the cache, because the app that receives it may read it after the share sheet has closed. */
async function createPdf(context, { buildDocument, params }) {
  const { files, printing } = context.device;
  const { html, paperSize, fileName, email } = await buildDocument(context, params);
  const printedUri = await printing.printToFile({ html, ...PAPER_SIZES[paperSize], marginPt: PAGE_MARGIN_PT });
  const uri = files.getCacheUri(`documents/${toSafeFileName(fileName)}.pdf`);
  await files.move(printedUri, uri);
  return { uri, email };
}

function sharePdfFile({ device }, { uri, email }) {
  return device.sharing.shareFile({ uri, mimeType: PDF_MIME_TYPE, dialogTitle: email.subject });
}

export async function shareDocument(context, request) {
  await sharePdfFile(context, await createPdf(context, request));
}

/** Opens the PDF in the system viewer, or in the share sheet on a phone that has no viewer. */
export async function openDocument(context, request) {
  const pdf = await createPdf(context, request);
  await context.device.sharing
    .previewFile({ uri: pdf.uri, mimeType: PDF_MIME_TYPE })
    .catch(() => sharePdfFile(context, pdf));
}

export async function emailDocument(context, request) {
  const { uri, email } = await createPdf(context, request);
  await context.device.mail.compose({
    recipients: email.recipient ? [email.recipient] : [],
    subject: email.subject,
    body: email.body,
    attachmentUris: [uri],
  });
}
