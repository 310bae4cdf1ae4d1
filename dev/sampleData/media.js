import { deletePhoto } from "../../src/services/media/photos";
import { saveSketch } from "../../src/services/media/saveSketch";
import { writeCachedFile } from "../testing/fixtures";
import { addTestPhoto, setTestLogo } from "../testing/mediaFixtures";
import { createLogoBytes } from "./pictures/logo";
import { createSketchBytes, SAMPLE_DRAWING } from "./pictures/sketch";
import { createYardPhotoBytes } from "./pictures/yardPhotos";

const SAMPLE_PHOTOS = [
  { kind: "site", scene: "bareBed", caption: "Front bed, from the street" },
  { kind: "site", scene: "wornLawn", caption: "Where the patio will go" },
  { kind: "pastWork", scene: "patio", wallColor: "#B9C9D6", caption: "Paver patio, Juniper Way" },
  { kind: "pastWork", scene: "plantedBed", wallColor: "#F1DDA6", caption: "Boxwood border, Cardinal Street" },
  { kind: "pastWork", scene: "walkway", wallColor: "#CFD8C4", caption: "Brick walk, Heron Circle", isPicked: false },
];

/** Runs before the estimates are added, so that the signed ones have the logo in their snapshots. */
export function addSampleLogo(context) {
  return setTestLogo(context, createLogoBytes());
}

/** Adds photos and a sketch to the newest estimate, and past work to the business. */
export async function addSampleMedia(context, sample) {
  const { estimateId } = sample.estimates.at(-1);
  for (const { scene, wallColor, isPicked = true, ...fields } of SAMPLE_PHOTOS) {
    const photo = await addTestPhoto(context, { estimateId, ...fields, bytes: createYardPhotoBytes(scene, wallColor) });
    if (!isPicked) await deletePhoto(context, { photoId: photo.id });
  }
  const pngUri = await writeCachedFile(context, createSketchBytes());
  await saveSketch(context, { estimateId, drawing: SAMPLE_DRAWING, pngUri });
}
