import { composeDocumentEmail } from "../../documents/documentEmail";
import { renderInvoiceHtml } from "../../documents/invoice/renderInvoiceHtml";
import { formatInvoiceNumber } from "../../domain/documentNumbers";
import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { getCurrentDate } from "../clock";
import { readImageDataUri } from "../documents/readImageDataUri";
import { getInvoiceRecord } from "./getInvoiceRecord";

function describeBalance({ invoice, business, balanceCents, excessCents }, currentDate) {
  if (invoice.status === "void") return "It has been voided, so please disregard any earlier copy.";
  if (excessCents > 0) return `It is paid in full, and we owe you a refund of ${formatMoney(excessCents)}.`;
  if (invoice.status === "paid") return "It is paid in full.";
  const dueText = `${invoice.dueDate < currentDate ? "was" : "is"} due on ${formatDate(invoice.dueDate, invoice.currency, "long")}`;
  const instructions = business.paymentInstructions && `\n\nHow to pay: ${business.paymentInstructions}`;
  return `The balance of ${formatMoney(balanceCents)} ${dueText}.${instructions}`;
}

function getSubjectPrefix({ status, sentDate, dueDate }, currentDate) {
  if (status === "paid") return "Paid: ";
  if (status === "void") return "Void: ";
  return sentDate && dueDate < currentDate ? "Reminder: " : "";
}

export async function buildInvoiceDocument(context, { invoiceId }) {
  const record = await getInvoiceRecord(context, { invoiceId });
  const { invoice, business, customer } = record;
  const invoiceNumber = formatInvoiceNumber(invoice.invoiceNumber);
  const fileName = `${invoiceNumber} ${customer.name}`;
  const currentDate = getCurrentDate(context);
  const job = invoice.title ? ` for “${invoice.title}”` : "";
  const logoDataUri = await readImageDataUri(context, business.logoPath);

  return {
    html: renderInvoiceHtml({ ...record, title: fileName, logoDataUri }),
    paperSize: business.paperSize,
    fileName,
    email: composeDocumentEmail({
      business,
      customer: { name: invoice.customerName, email: invoice.customerEmail },
      subject: `${getSubjectPrefix(invoice, currentDate)}${business.invoiceTitle} ${invoiceNumber} from ${business.name}`,
      message: `Invoice ${invoiceNumber}${job} is attached. ${describeBalance(record, currentDate)}`,
    }),
  };
}
