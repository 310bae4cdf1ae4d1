import { screen, waitFor } from "@testing-library/react-native";

import { createPngBytes } from "../../../dev/fakes/createPngBytes";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { addTestPhoto, openCameraWithoutReturn } from "../../../dev/testing/mediaFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { drawStroke, pressControl } from "../../../dev/testing/userActions";

const findButton = (name) => screen.findByRole("button", { name });

async function expectThumbnail(role, name) {
  const tile = await screen.findByRole(role, { name });
  await waitFor(() => expect(tile.queryAll(({ props }) => props.source?.[0]?.uri)).toHaveLength(1));
}

/** Opens the Media tab of a draft that has `photo`, if given, and returns the device's controls. */
async function openMediaTab(photo) {
  const { device } = await renderApp({
    async prepare(context) {
      const estimateId = await createTestEstimate(context);
      if (photo) await addTestPhoto(context, { estimateId, ...photo });
    },
  });
  await pressControl(/Lakeside Dental/);
  await pressControl("Media", "tab");
  return device.controls;
}

test("a denied camera links to Settings", async () => {
  const controls = await openMediaTab();
  controls.setPermission("camera", "denied");

  await pressControl("Camera");
  await pressControl("Open Settings");

  expect(controls.getCalls("links.openSettings")).toHaveLength(1);
});

test("a photo that failed to save is saved by Try again", async () => {
  const controls = await openMediaTab();
  controls.queuePickedImages([createPngBytes()]);
  controls.failNext("files.move");

  await pressControl("Camera");
  await pressControl("Try again");

  await expectThumbnail("button", "Site photo 1");
});

test("a photo is deleted after a confirmation", async () => {
  await openMediaTab({ caption: "Front bed" });

  await pressControl("Site photo 1, Front bed");
  await pressControl("Delete photo");
  await pressControl("Delete");

  expect(await screen.findByText("Show them the job")).toBeOnTheScreen();
});

test("a stroke is saved as a sketch", async () => {
  await openMediaTab();
  await pressControl("Sketch");

  await drawStroke("Sketch pad");
  await pressControl("Save sketch");

  await expectThumbnail("button", "Sketch 1");
});

test("Undo removes the only stroke, so there is nothing to save", async () => {
  await openMediaTab();
  await pressControl("Sketch");
  await drawStroke("Sketch pad");
  expect(await findButton("Save sketch")).toBeEnabled();

  await pressControl("Undo");

  expect(await findButton("Save sketch")).toBeDisabled();
});

test("a sketch that failed to export can be saved again", async () => {
  const controls = await openMediaTab();
  await pressControl("Sketch");
  await drawStroke("Sketch pad");
  controls.failNext("images.renderSvgToPng");

  await pressControl("Save sketch");
  await pressControl("OK");
  await pressControl("Save sketch");

  await expectThumbnail("button", "Sketch 1");
});

test("a past-work photo can be unpicked", async () => {
  await openMediaTab({ kind: "pastWork", caption: "Patio" });

  await pressControl("Pick past work");
  await expectThumbnail("checkbox", "Patio");
  await pressControl("Patio", "checkbox");

  expect(await screen.findByText("0 picked for this estimate")).toBeOnTheScreen();
});

test("a photo taken while Android had closed the app opens on its estimate", async () => {
  await renderApp({
    async prepare(context) {
      const estimateId = await createTestEstimate(context);
      await openCameraWithoutReturn(context, estimateId);
      context.device.controls.setPendingImages([createPngBytes()]);
    },
  });

  await expectThumbnail("button", "Site photo 1");
});
