import { execFileSync } from "node:child_process";

const POINTS_PER_INCH = 72;

/** Renders a print job with Chromium to `path`, and returns the PDF's text with whitespace collapsed. */
export async function renderPdf(browser, { html, widthPt, heightPt, marginPt = 0 }, path) {
  const toInches = (lengthPt) => `${lengthPt / POINTS_PER_INCH}in`;
  const margin = toInches(marginPt);
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.setContent(html);
  await page.pdf({
    path,
    width: toInches(widthPt),
    height: toInches(heightPt),
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  });
  await page.close();

  const output = execFileSync("pdftotext", ["-layout", path, "-"], { encoding: "utf8" });
  const pages = output
    .split("\f")
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, " ").trim());
  return { path, html, widthPt, pages, text: pages.join(" ") };
}
