import { listDifferenceRows } from "../../domain/estimates/compareVariants";
import { formatVariantName } from "../../domain/estimates/variants";
import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { splitEvenly } from "../../utils/splitIntoChunks";
import { formatCount } from "../../utils/text";
import { html } from "../html";
import { renderLetterhead, renderSummaryRow } from "../letterhead";
import { renderCallout } from "../textBlocks";
import { listOptionRows, listPriceRows, listSectionAndFeeRows } from "./comparisonRows";

const MAX_COLUMN_COUNT = 4;
const ROWS_PER_PAGE = 16;
const MIN_DIFFERENCE_COUNT = 3;

function renderRow({ label, cells, emphasis }) {
  return html`<tr class="${emphasis}">
    <td>${label}</td>
    ${cells.map((cell) => html`<td class="number">${cell ?? html`<span class="muted">—</span>`}</td>`)}
  </tr>`;
}

function renderGroup(label, rows) {
  if (rows.length === 0) return null;
  return html`<tr class="group">
      <td class="label" colspan="${rows[0].cells.length + 1}">${label}</td>
    </tr>
    ${rows.map(renderRow)}`;
}

function renderDifferences(rows, maxRowCount) {
  const label = rows.length > maxRowCount ? `What differs (first ${maxRowCount} of ${rows.length})` : "What differs";
  return renderGroup(label, rows.slice(0, maxRowCount));
}

function renderColumnHeader({ name, quoteNumber, totalCents, isDraft }) {
  return html`<th class="number">
    <h3>${name}</h3>
    <p class="note">${quoteNumber}${isDraft && " · Draft"}</p>
    <p class="amount">${formatMoney(totalCents)}</p>
  </th>`;
}

function renderComparisonTable(presentations) {
  const workRows = listSectionAndFeeRows(presentations);
  const optionRows = listOptionRows(presentations);
  const priceRows = listPriceRows(presentations);
  const freeRowCount = ROWS_PER_PAGE - workRows.length - optionRows.length - priceRows.length;
  const groups = [
    renderDifferences(listDifferenceRows(presentations), Math.max(freeRowCount, MIN_DIFFERENCE_COUNT)),
    renderGroup("Work", workRows),
    renderGroup("Options", optionRows),
    renderGroup("Price", priceRows),
  ];

  return html`<table class="block rows comparison">
    <thead>
      <tr>
        <th style="width: 34%"></th>
        ${presentations.map(renderColumnHeader)}
      </tr>
    </thead>
    <tbody>
      ${groups}
    </tbody>
  </table>`;
}

/** The variants of one job side by side, in as many tables as their columns need. */
export function renderComparisonPage({ business, logoDataUri, customer, presentations }) {
  const [{ title, currency, issueDate }] = presentations;
  const [earliestValidUntil] = presentations.map(({ validUntil }) => validUntil).sort();

  const columns = presentations.map((variant, index) => ({ ...variant, name: formatVariantName(variant, index) }));
  const columnGroups = splitEvenly(columns, MAX_COLUMN_COUNT);

  return html`${[
    renderLetterhead({
      business,
      logoDataUri,
      heading: "Estimate",
      number: formatCount(presentations.length, "choice"),
      stamp: presentations.some(({ isDraft }) => isDraft) && "Draft",
    }),
    renderSummaryRow({
      customerLabel: "Prepared for",
      customer,
      facts: [
        { label: "Date", value: formatDate(issueDate, currency, "long") },
        { label: "Valid until", value: formatDate(earliestValidUntil, currency, "long") },
      ],
    }),
    renderCallout({ title, text: "Each choice follows in full. Sign the page of the one you would like." }),
    columnGroups.map(renderComparisonTable),
  ]}`;
}
