import { colors } from "../theme/colors";
import { formatMoney } from "../utils/money";
import { html } from "./html";

// A row or a table is kept on one page unless it is so long that doing so would leave much of a page empty.
const MAX_UNBREAKABLE_LENGTH = 400;
const MAX_UNBREAKABLE_LINE_COUNT = 6;

const getRowClass = (text) => (text.length > MAX_UNBREAKABLE_LENGTH ? "breakable" : "");

export function renderCheckbox(isChecked) {
  return html`<svg
    class="checkbox"
    viewBox="0 0 16 16"
    fill="none"
    role="img"
    aria-label="${isChecked ? "Ticked" : "Not ticked"}"
  >
    <rect x="1" y="1" width="14" height="14" rx="3" stroke="${colors.text}" stroke-width="1.5" />
    ${isChecked && html`<path d="M4 8.4l2.8 2.8L12 5" stroke="${colors.green}" stroke-width="2" />`}
  </svg>`;
}

function renderAmountRow({ label, detail, amountCents, isAccepted }) {
  return html`<tr class="${getRowClass(label)} ${isAccepted === false && "muted"}">
    <td>
      ${isAccepted !== undefined && renderCheckbox(isAccepted)}
      <div>${label}${detail && html`<p class="note">${detail}</p>`}</div>
    </td>
    <td class="number" style="width: 22%">${amountCents !== undefined && formatMoney(amountCents)}</td>
  </tr>`;
}

/** A row has a tick box when its `isAccepted` is a boolean, and no amount when `amountCents` is undefined. */
export function renderAmountTable({ label, rows }) {
  if (rows.length === 0) return null;
  return html`<div class="block">
    <p class="label">${label}</p>
    <table class="rows">
      ${rows.map(renderAmountRow)}
    </table>
  </div>`;
}

function renderPriceCells({ unitPriceCents, amountCents }) {
  if (unitPriceCents === null) return html`<td class="number muted" colspan="2">Not priced yet</td>`;
  return html`<td class="number">${unitPriceCents !== undefined && formatMoney(unitPriceCents)}</td>
    <td class="number">${formatMoney(amountCents)}</td>`;
}

function renderLineRow(line, hasPrices) {
  const hasWorking = hasPrices && line.formulaNote && line.formulaNote !== line.quantityText;
  return html`<tr class="${getRowClass(line.name)}">
    <td>
      <span class="multiline">${line.name}</span>
      ${hasWorking && html`<p class="note multiline">${line.formulaNote}</p>`}
    </td>
    <td class="number">${line.quantityText}</td>
    ${hasPrices && renderPriceCells(line)}
  </tr>`;
}

/**
 * One table of `presentSections` lines. A fee is a line with only `name` and `amountCents`.
 * `hasPrices: false` leaves out the price columns; an undefined `subtotalCents` leaves out the subtotal.
 */
export function renderLineTable({ title, lines, subtotalCents, subtotalLabel = "Subtotal", hasPrices = true }) {
  const priceHeaders = html`<th class="label number" style="width: 17%">Price</th>
    <th class="label number" style="width: 18%">Amount</th>`;
  const subtotalRow =
    subtotalCents !== undefined &&
    html`<tr class="subtotal">
      <td class="number" colspan="${hasPrices ? 3 : 1}">${subtotalLabel}</td>
      <td class="number">${formatMoney(subtotalCents)}</td>
    </tr>`;
  const isShort = lines.length <= MAX_UNBREAKABLE_LINE_COUNT && !lines.some(({ name }) => getRowClass(name));

  return html`<table class="block rows ${isShort && "unbreakable"}">
    <thead>
      <tr>
        <th><h3>${title}</h3></th>
        <th class="label number" style="width: 16%">Quantity</th>
        ${hasPrices && priceHeaders}
      </tr>
    </thead>
    <tbody>
      ${lines.map((line) => renderLineRow(line, hasPrices))}${subtotalRow}
    </tbody>
  </table>`;
}

function renderTotalRow({ label, amountCents, emphasis }) {
  return html`<tr class="${emphasis}">
    <td>${label}</td>
    <td class="number">${formatMoney(amountCents)}</td>
  </tr>`;
}

/** `aside` is a fragment printed to the left of the totals. A row's `emphasis` is "total" or "strong". */
export function renderTotals({ aside, rows }) {
  return html`<div class="closing unbreakable">
    <div class="aside">${aside}</div>
    <div class="totals">
      <table class="rows">
        ${rows.map(renderTotalRow)}
      </table>
    </div>
  </div>`;
}
