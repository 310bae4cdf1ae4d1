import { getTaxNumberLabel, localizeWords } from "../domain/regionalWords";
import { formatMoney } from "../utils/money";
import { joinDetails } from "../utils/text";
import { html } from "./html";
import { renderParagraph } from "./textBlocks";

function formatInsurance({ insurer, policyNumber }) {
  if (!insurer) return policyNumber && `Insurance policy ${policyNumber}`;
  return policyNumber ? `Insured by ${insurer}, policy ${policyNumber}` : `Insured by ${insurer}`;
}

/** A number that was typed with its name, such as "GST 123456789 RT0001", needs no label. */
function formatTaxNumber({ taxNumber, currency }) {
  if (!taxNumber || /^[a-z]{3}/i.test(taxNumber)) return taxNumber;
  return `${getTaxNumberLabel(currency)} ${taxNumber}`;
}

export function listBusinessLines(business) {
  const address = business.address.replace(/\s*\n\s*/g, ", ");
  const contactLines = business.email
    ? [address, joinDetails([business.phone, business.email])]
    : [joinDetails([address, business.phone])];
  return [
    ...contactLines,
    joinDetails([
      business.licenseNumber && `${localizeWords("License", business.currency)} ${business.licenseNumber}`,
      formatInsurance(business),
      formatTaxNumber(business),
    ]),
  ];
}

export function renderLetterhead({ business, logoDataUri, heading, number, stamp }) {
  return html`<header class="letterhead">
    ${logoDataUri && html`<img src="${logoDataUri}" alt="Logo" />`}
    <div class="business">
      <h1>${business.name}</h1>
      ${listBusinessLines(business).map(renderParagraph)}
    </div>
    <div class="identifier">
      <h2>${heading}</h2>
      <p class="strong">${number}</p>
      ${stamp && html`<p class="stamp">${stamp}</p>`}
    </div>
  </header>`;
}

function renderFact({ label, value }) {
  return html`<div class="fact">
    <p class="label">${label}</p>
    <p>${value}</p>
  </div>`;
}

/** The row under the letterhead. `amountLabel` and `amountCents` are optional. */
export function renderSummaryRow({ customerLabel, customer, facts, amountLabel, amountCents }) {
  const amount =
    amountLabel &&
    html`<div class="fact number">
      <p class="label">${amountLabel}</p>
      <p class="amount">${formatMoney(amountCents)}</p>
    </div>`;

  return html`<div class="block summary">
    <div class="customer">
      <p class="label">${customerLabel}</p>
      <p class="strong">${customer.name}</p>
      ${renderParagraph(customer.siteAddress)}
    </div>
    ${facts.map(renderFact)}${amount}
  </div>`;
}
