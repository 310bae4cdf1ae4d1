import { createPngBytes } from "../../../dev/fakes/createPngBytes";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { addTestPhoto, createPickedImage, openCameraWithoutReturn } from "../../../dev/testing/mediaFixtures";
import { acceptEstimate } from "../estimates/acceptEstimate";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { addPhotos } from "./addPhotos";
import { importImage } from "./importImage";
import { listPastWorkPhotos, setPastWorkPicked } from "./pastWork";
import { deletePhoto, getPhoto, setPhotoCaption } from "./photos";
import { pickPhotos, recoverPickedPhotos } from "./pickPhotos";
import { saveSketch } from "./saveSketch";

let context;
let estimateId;

beforeEach(async () => {
  context = await createTestContext();
  estimateId = await createTestEstimate(context);
});
afterEach(() => context.device.controls.dispose());

const listPhotos = async (id = estimateId) => (await getEstimateRecord(context, { estimateId: id })).photos;
const listPastWork = () => listPastWorkPhotos(context, { limit: 30 });
const lockEstimate = () => acceptEstimate(context, { estimateId, acceptanceNote: "By phone" });

describe("importing", () => {
  test.each([
    ["logo", "image/png"],
    ["photo", "image/jpeg"],
  ])("a %s is stored as %s", async (kind, mimeType) => {
    expect(await importImage(context, { image: await createPickedImage(context), kind })).toMatchObject({ mimeType });
  });

  test("a photo is reduced, and has a smaller thumbnail", async () => {
    await addTestPhoto(context, { estimateId });

    const resizeCalls = context.device.controls.getCalls("images.resize");
    expect(resizeCalls.map(([options]) => options.maxDimensionPx)).toEqual([1600, 480]);
  });

  test("an unreadable image is reported, and the others are saved", async () => {
    const unreadableImage = await createPickedImage(context, new Uint8Array([1, 2, 3]));
    const images = [unreadableImage, await createPickedImage(context)];

    const failures = await addPhotos(context, { estimateId, kind: "site", images });

    expect(failures).toMatchObject([{ image: unreadableImage, error: { userMessage: expect.any(String) } }]);
    expect(await listPhotos()).toHaveLength(1);
  });

  test("an image whose row failed to save can be saved again", async () => {
    const images = [await createPickedImage(context)];
    context.device.controls.failNext("database.runAsync");
    expect(await addPhotos(context, { estimateId, kind: "site", images })).toHaveLength(1);

    await addPhotos(context, { estimateId, kind: "site", images });

    expect(await listPhotos()).toHaveLength(1);
  });

  test("a locked estimate takes no photo, and no file is left behind", async () => {
    await lockEstimate();

    await expect(addTestPhoto(context, { estimateId })).rejects.toMatchObject({ code: "locked" });

    const { files } = context.device;
    expect(await files.listFiles(files.getDocumentUri("files"))).toEqual([]);
  });
});

describe("recovery after Android closed the app", () => {
  test("the photo goes to the estimate that opened the camera", async () => {
    await openCameraWithoutReturn(context, estimateId);
    context.device.controls.setPendingImages([createPngBytes()]);

    expect(await recoverPickedPhotos(context)).toEqual({ estimateId, kind: "site" });
    expect(await listPhotos()).toHaveLength(1);
  });

  test("nothing is recovered for a picker that returned", async () => {
    await pickPhotos(context, { estimateId, kind: "site", source: "gallery" });
    context.device.controls.setPendingImages([createPngBytes()]);

    expect(await recoverPickedPhotos(context)).toBeNull();
  });
});

describe("past work", () => {
  let photoId;

  beforeEach(async () => {
    await addTestPhoto(context, { estimateId, kind: "pastWork", caption: "Patio" });
    [{ id: photoId }] = await listPastWork();
  });

  test("picking a photo twice adds it to another estimate once, with its caption", async () => {
    const params = { estimateId: await createTestEstimate(context), photoId, isPicked: true };

    await setPastWorkPicked(context, params);
    await setPastWorkPicked(context, params);

    expect(await listPhotos(params.estimateId)).toMatchObject([{ kind: "pastWork", caption: "Patio" }]);
  });

  test("unpicking a photo keeps it for the business", async () => {
    await setPastWorkPicked(context, { estimateId, photoId, isPicked: false });

    expect(await listPhotos()).toEqual([]);
    expect(await listPastWork()).toHaveLength(1);
  });

  test("deleting it from the business keeps it on an estimate", async () => {
    await deletePhoto(context, { photoId });

    expect(await listPastWork()).toEqual([]);
    expect(await listPhotos()).toHaveLength(1);
  });

  test("a new caption reaches open estimates but not accepted ones", async () => {
    const draftId = await createTestEstimate(context);
    await setPastWorkPicked(context, { estimateId: draftId, photoId, isPicked: true });
    await lockEstimate();

    await setPhotoCaption(context, { photoId, caption: "Bluestone patio" });

    expect(await listPhotos(draftId)).toMatchObject([{ caption: "Bluestone patio" }]);
    expect(await listPhotos()).toMatchObject([{ caption: "Patio" }]);
  });
});

test("saving a sketch again replaces its drawing and its file", async () => {
  const createDrawing = (text) => [{ type: "label", color: "black", text, x: 500, y: 500 }];
  const createPngUri = async () => (await createPickedImage(context)).uri;
  await saveSketch(context, { estimateId, drawing: createDrawing("Bed"), pngUri: await createPngUri() });
  const [{ id: photoId, fileId }] = await listPhotos();

  await saveSketch(context, { estimateId, photoId, drawing: createDrawing("Path"), pngUri: await createPngUri() });

  const sketch = await getPhoto(context, { photoId });
  expect(sketch.drawing).toEqual(createDrawing("Path"));
  expect(sketch.fileId).not.toBe(fileId);
});
