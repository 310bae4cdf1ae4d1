import { getContractBadge } from "../../domain/contracts/contractStatus";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { calculateInvoiceBalance, getInvoiceBadge } from "../../domain/invoices/invoiceStatus";
import { formatDate } from "../../utils/dates";
import { formatMoney, sumCents } from "../../utils/money";
import { joinDetails, joinWithAnd } from "../../utils/text";
import { getEstimateRouteName } from "../estimates/estimateNavigation";

function toEstimateItem(estimate, currentDate) {
  return {
    id: estimate.id,
    title: joinDetails([estimate.title || "Estimate", estimate.variantLabel]),
    subtitle: `${formatQuoteNumber(estimate.quoteNumber)} · ${formatDate(estimate.issueDate, estimate.currency)}`,
    amountCents: estimate.totalCents,
    badge: getEstimateBadge(estimate, currentDate),
    routeName: getEstimateRouteName(estimate),
    routeParams: { estimateId: estimate.id },
  };
}

function toInvoiceItem(invoice, currentDate) {
  return {
    id: invoice.id,
    title: invoice.title || "Invoice",
    subtitle: `${formatInvoiceNumber(invoice.invoiceNumber)} · ${formatDate(invoice.issueDate, invoice.currency)}`,
    amountCents: invoice.totalCents,
    badge: getInvoiceBadge(invoice, currentDate),
    routeName: "InvoiceDetail",
    routeParams: { invoiceId: invoice.id },
  };
}

function toContractItem(contract, currentDate) {
  return {
    id: contract.id,
    title: contract.title,
    subtitle: contract.billing === "monthly" ? "Billed monthly" : "Billed per visit",
    amountCents: contract.amountCents,
    badge: getContractBadge(contract, currentDate),
    routeName: "ContractDetail",
    routeParams: { contractId: contract.id },
  };
}

/** "$437.19 owed", or "" if nothing is. Different currencies are named, and not added. */
function describeAmountOwed(invoices) {
  const openInvoices = invoices.filter((invoice) => invoice.status === "open");
  const currencies = [...new Set(openInvoices.map((invoice) => invoice.currency))];
  const amounts = currencies.map((currency) => {
    const currencyInvoices = openInvoices.filter((invoice) => invoice.currency === currency);
    const amount = formatMoney(sumCents(currencyInvoices, (invoice) => calculateInvoiceBalance(invoice).balanceCents));
    return currencies.length > 1 ? `${amount} ${currency}` : amount;
  });
  return amounts.length > 0 ? `${joinWithAnd(amounts)} owed` : "";
}

/** Flattens a customer record into list items, with a `{ heading, summary }` item before each kind that has rows. */
export function listHistoryItems({ contracts, estimates, invoices }, currentDate) {
  const groups = [
    ["Contracts", contracts.map((contract) => toContractItem(contract, currentDate))],
    ["Estimates", estimates.map((estimate) => toEstimateItem(estimate, currentDate))],
    ["Invoices", invoices.map((invoice) => toInvoiceItem(invoice, currentDate)), describeAmountOwed(invoices)],
  ];
  return groups.flatMap(([heading, items, summary]) =>
    items.length > 0 ? [{ id: heading, heading, summary }, ...items] : [],
  );
}
