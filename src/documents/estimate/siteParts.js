import { describeMeasurement } from "../../domain/measurement/describeMeasurement";
import { buildOutlinePath } from "../../domain/measurement/outline";
import { getMeasurementColors } from "../../theme/colors";
import { splitIntoChunks } from "../../utils/splitIntoChunks";
import { html } from "../html";

const OUTLINE_FRAME = { width: 112, height: 84, padding: 12 };
const PHOTO_PARTS = [
  { kind: "sketch", title: "Sketch" },
  { kind: "site", title: "Site photos" },
  { kind: "pastWork", title: "Photos of our past work" },
];

function renderPairs(fragments) {
  return splitIntoChunks(fragments, 2).map((pair) => html`<div class="pair unbreakable">${pair}</div>`);
}

function renderMeasurement(measurement, index, measurements) {
  const { value, unit, detail, netNote, disclaimer } = describeMeasurement(measurement, measurements);
  const { outline, solid } = getMeasurementColors(index);

  return html`<div class="measurement">
    <svg viewBox="0 0 ${OUTLINE_FRAME.width} ${OUTLINE_FRAME.height}">
      <path
        d="${buildOutlinePath(measurement, OUTLINE_FRAME)}"
        fill="${measurement.method === "length" ? "none" : outline}"
        fill-opacity="0.18"
        stroke="${outline}"
        stroke-width="2.5"
        stroke-linejoin="round"
        stroke-dasharray="${measurement.parentMeasurementId ? "6 4" : "none"}"
      />
    </svg>
    <div>
      <p class="strong"><span class="badge" style="background: ${solid}">${index + 1}</span> ${measurement.label}</p>
      <p class="value">${value} ${unit}</p>
      <p class="note">${detail}</p>
      <p class="note">${netNote}</p>
      <p class="note disclaimer">${disclaimer}</p>
    </div>
  </div>`;
}

function renderPhoto({ kind, caption, dataUri }) {
  return html`<figure class="${kind}">
    <img src="${dataUri}" alt="${caption}" />
    <figcaption>${caption}</figcaption>
  </figure>`;
}

/** Returns a `{ title, blocks }` for the measurements and for each kind of photo, in print order. */
export function buildSiteParts({ measurements, photos }) {
  return [
    { title: "Measurements", blocks: renderPairs(measurements.map(renderMeasurement)) },
    ...PHOTO_PARTS.map(({ kind, title }) => ({
      title,
      blocks: renderPairs(photos.filter((photo) => photo.kind === kind).map(renderPhoto)),
    })),
  ];
}
