import { colors, tones } from "../theme/colors";
import { styleSheet } from "./html";

// Bundled fonts are unavailable to the print engine, so Inter is used only where the system has it.
export const DOCUMENT_STYLES = styleSheet`
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body {
    font: 9.5pt/1.42 Inter, -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    color: ${colors.text};
    overflow-wrap: break-word;
  }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { text-align: left; vertical-align: top; }
  h1, h2, h3, .label { break-after: avoid; }
  .page + .page { break-before: page; }
  .unbreakable { break-inside: avoid; }
  .block { margin-top: 13pt; }
  .multiline { white-space: pre-wrap; }
  .muted { color: ${colors.textSecondary}; }
  .note { font-size: 8.5pt; color: ${colors.textSecondary}; }
  .strong { font-weight: 600; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  .label {
    font-size: 8pt;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    color: ${colors.textSecondary};
    padding-bottom: 2pt;
  }

  .letterhead { display: flex; align-items: flex-start; padding-bottom: 12pt; border-bottom: 2.5pt solid ${colors.green}; }
  .letterhead img { max-width: 110pt; max-height: 46pt; margin-right: 11pt; }
  .letterhead .business { flex: 1; min-width: 0; }
  .letterhead .identifier { margin-left: 14pt; max-width: 38%; text-align: right; }
  .letterhead h1 { font-size: 16pt; line-height: 1.2; letter-spacing: -0.02em; }
  .letterhead h2 { font-size: 22pt; line-height: 1.1; letter-spacing: -0.02em; color: ${colors.green}; }
  .stamp {
    display: inline-block;
    margin-top: 3pt;
    padding: 1pt 8pt;
    border: 1pt solid;
    border-radius: 4pt;
    font-weight: 700;
    color: ${tones.amber.text};
    background: ${tones.amber.background};
  }

  .summary { display: flex; }
  .summary .customer { flex: 1; min-width: 0; }
  .summary .fact { margin-left: 28pt; white-space: nowrap; }
  .summary .amount { font-size: 19pt; font-weight: 800; line-height: 1.1; letter-spacing: -0.02em; }

  .callout { padding: 10pt 13pt; border-left: 4pt solid ${colors.green}; background: ${colors.page}; }
  .callout h3 { font-size: 12.5pt; font-weight: 600; }
  .callout h3 + p { margin-top: 3pt; }

  .rows td, .rows th { padding: 4.75pt 0; border-bottom: 0.75pt solid ${colors.border}; }
  .rows tr { break-inside: avoid; }
  .rows tr.breakable { break-inside: auto; }
  .rows .number { padding-left: 8pt; }
  .rows thead { break-after: avoid; }
  .rows thead th { padding-bottom: 3pt; vertical-align: bottom; border-bottom-color: ${colors.text}; }
  .rows .subtotal { break-before: avoid; }
  .rows .subtotal td { border-bottom: 0; font-weight: 600; }
  .rows h3 { font-size: 11.5pt; }
  .checkbox { float: left; width: 12pt; height: 12pt; margin-top: 1pt; }
  .checkbox + * { margin-left: 18pt; }

  .closing { display: flex; align-items: flex-start; margin-top: 10pt; }
  .closing .aside { flex: 1; min-width: 0; padding-right: 36pt; }
  .closing .aside > :first-child { margin-top: 5pt; }
  .closing .aside .block + .block { margin-top: 9pt; }
  .totals { width: 43%; }
  .totals table { table-layout: auto; }
  .totals .number { white-space: nowrap; }
  .totals .total td { font-size: 14pt; font-weight: 800; border-bottom: 1.75pt solid ${colors.text}; }
  .totals .strong td { font-weight: 700; border-bottom: 0; }
`;
