import { colors, tones } from "../../theme/colors";
import { styleSheet } from "../html";
import { PAGE_MARGIN_PT, PAPER_SIZES } from "../paperSizes";

// WebKit prints larger than Chromium, so a page that must fit uses only this much of the printable height.
const USABLE_HEIGHT_FRACTION = 0.9;
const SIGNATURE_BLOCK_HEIGHT_PT = 105;

export function renderEstimateStyles(paperSize) {
  const usableHeightPt = (PAPER_SIZES[paperSize].heightPt - 2 * PAGE_MARGIN_PT) * USABLE_HEIGHT_FRACTION;

  return styleSheet`
    .offer { min-height: ${Math.floor(usableHeightPt - SIGNATURE_BLOCK_HEIGHT_PT)}pt; }
    .acceptance { break-before: avoid; padding-top: 6pt; }
    .signature { display: flex; margin-bottom: 12pt; }
    .signature .signer { flex: 1; min-width: 0; margin-right: 34pt; }
    .signature .date { width: 27%; }
    .signature .line { display: flex; align-items: flex-end; height: 56pt; margin-bottom: 5pt; padding-bottom: 3pt; border-bottom: 0.75pt solid; }
    .signature img { height: 52pt; }

    .running-header { display: flex; padding-bottom: 6pt; border-bottom: 1.5pt solid ${colors.green}; }
    .running-header .strong { margin-right: 14pt; max-width: 50%; }
    .running-header .number { flex: 1; min-width: 0; }
    .part { margin-top: 22pt; }
    .part h2 { font-size: 14pt; letter-spacing: -0.01em; }
    .running-header + .part { margin-top: 15pt; }

    .option-name { display: block; }
    h3 .checkbox { margin-top: 2pt; }

    .pair { display: flex; justify-content: space-between; margin-top: 10pt; padding-right: 1pt; }
    .pair > * { width: 48.8%; }
    .measurement { display: flex; align-items: center; padding: 7pt; border: 0.75pt solid ${colors.border}; border-radius: 7pt; }
    .measurement svg { flex: none; width: 84pt; height: 63pt; margin-right: 9pt; border-radius: 4pt; background: ${colors.page}; }
    .measurement div { min-width: 0; }
    .measurement .value { font-size: 13pt; font-weight: 700; line-height: 1.25; }
    .measurement .disclaimer { color: ${tones.amber.text}; }
    .badge { display: inline-block; min-width: 14pt; padding: 0 3pt; border-radius: 7pt; font-size: 8.5pt; line-height: 14pt; text-align: center; color: ${colors.textOnColor}; }
    figure img { display: block; max-width: 100%; max-height: 186pt; border-radius: 5pt; }
    figure.sketch img { max-height: 325pt; border: 0.75pt solid ${colors.border}; }
    figcaption { margin-top: 3pt; font-size: 9pt; }

    .comparison thead th { padding-bottom: 7pt; vertical-align: top; }
    .comparison .amount { font-size: 15pt; font-weight: 800; letter-spacing: -0.02em; color: ${colors.green}; }
    .comparison td { padding-top: 3pt; padding-bottom: 3pt; }
    .comparison .group { break-after: avoid; }
    .comparison .group td { padding-top: 8pt; padding-bottom: 0; border-bottom: 0; }
    .comparison .checkbox { float: none; margin: 0 5pt 0 0; vertical-align: -2pt; }
    .comparison .total td { font-size: 12pt; font-weight: 800; border-bottom: 1.75pt solid ${colors.text}; }
  `;
}
