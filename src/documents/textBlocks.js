import { html } from "./html";

/** Text keeps its line breaks. */
export function renderParagraph(text) {
  return text ? html`<p><span class="multiline">${text.trim()}</span></p>` : null;
}

export function renderCallout({ title, text }) {
  if (!title && !text) return null;
  return html`<div class="block callout">${title && html`<h3>${title}</h3>`}${renderParagraph(text)}</div>`;
}

export function renderTextBlock({ label, text }) {
  if (!text) return null;
  return html`<div class="block">
    <p class="label">${label}</p>
    ${renderParagraph(text)}
  </div>`;
}
