import { colors } from "../theme/colors";
import { DOCUMENT_STYLES } from "./documentStyles";
import { html, styleSheet } from "./html";
import { PAGE_MARGIN_PT, PAPER_SIZES } from "./paperSizes";

const PIXELS_PER_POINT = 4 / 3;
const PREVIEW_GUTTER_PT = 15;

/** In the preview each page is drawn as a sheet of paper. The print engine applies its own margins. */
function renderPreviewStyles({ widthPt, heightPt }) {
  return styleSheet`
    @media screen {
      body { padding-bottom: ${PREVIEW_GUTTER_PT}pt; background: ${colors.page}; }
      .page {
        width: ${widthPt}pt;
        min-height: ${heightPt}pt;
        margin: ${PREVIEW_GUTTER_PT}pt auto 0;
        padding: ${PAGE_MARGIN_PT}pt;
        background: ${colors.card};
        box-shadow: 0 0 0 1pt ${colors.border};
      }
    }
  `;
}

/**
 * Returns a complete HTML document with no scripts or external resources.
 * `body` is a fragment, or an array of fragments that each start on a new page; falsy entries are skipped.
 */
export function renderDocument({ title, paperSize, body, styles }) {
  const paper = PAPER_SIZES[paperSize];
  const viewportWidthPx = Math.ceil((paper.widthPt + 2 * PREVIEW_GUTTER_PT) * PIXELS_PER_POINT);
  const pages = [body].flat().filter(Boolean);
  const allStyles = [DOCUMENT_STYLES, styles, renderPreviewStyles(paper)];

  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=${viewportWidthPx}" />
          <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
          <title>${title}</title>
          <style>
            ${allStyles}
          </style>
        </head>
        <body>
          ${pages.map((page) => html`<section class="page">${page}</section>`)}
        </body>
      </html>`,
  );
}
