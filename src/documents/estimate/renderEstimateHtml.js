import { joinDetails } from "../../utils/text";
import { renderDocument } from "../documentShell";
import { html } from "../html";
import { renderComparisonPage } from "./comparisonPage";
import { formatEstimateTitle, renderCoverPage } from "./coverPage";
import { renderEstimateStyles } from "./estimateStyles";
import { buildLinesPart } from "./linesPart";
import { buildSiteParts } from "./siteParts";

const hasBlocks = (part) => part.blocks.length > 0;

/** WebKit ignores `break-after`, so a heading shares an unbreakable box with a first block that is itself short. */
function renderPart({ title, blocks: [firstBlock, ...otherBlocks], hasLongBlocks }) {
  return html`<div class="part">
    <div class="${!hasLongBlocks && "unbreakable"}">
      <h2>${title}</h2>
      ${firstBlock}
    </div>
    ${otherBlocks}
  </div>`;
}

function renderDetailPage({ business, customer }, reference, parts) {
  if (parts.length === 0) return null;
  return html`<div class="running-header">
      <p class="strong">${business.name}</p>
      <p class="number muted">${joinDetails([reference, customer.name])}</p>
    </div>
    ${parts.map(renderPart)}`;
}

function renderVariantPages(model, { presentation, acceptance }, siteParts) {
  const parts = [buildLinesPart(presentation), ...siteParts].filter(hasBlocks);
  const reference = formatEstimateTitle({ ...presentation, title: presentation.quoteNumber });
  return [
    renderCoverPage({ ...model, presentation, acceptance, partTitles: parts.map((part) => part.title) }),
    renderDetailPage(model, reference, parts),
  ];
}

/**
 * Renders `{ title, business, logoDataUri, customer, variants, measurements, photos }`. A variant is
 * `{ presentation, acceptance }`, and a photo is `{ kind, caption, dataUri }`. Several variants open with a comparison;
 * their shared measurements and photos print once, after the last. `isFirstPageOnly` drops every later page.
 */
export function renderEstimateHtml(model) {
  const { title, business, variants, isFirstPageOnly } = model;
  const siteParts = buildSiteParts(model);
  const presentations = variants.map(({ presentation }) => presentation);
  const pages = [
    variants.length > 1 && renderComparisonPage({ ...model, presentations }),
    ...variants.flatMap((variant) => renderVariantPages(model, variant, variant === variants.at(-1) ? siteParts : [])),
  ].filter(Boolean);
  const body = isFirstPageOnly ? pages[0] : pages;
  const { paperSize } = business;
  return renderDocument({ title, paperSize, body, styles: renderEstimateStyles(paperSize) });
}
