import { execFileSync } from "node:child_process";

import { expect, test as baseTest } from "@playwright/test";

import { WALK_SCRIPTS } from "../dev/fakeLocation";
import { SCENARIOS } from "../dev/sampleData";
import { addBusiness } from "../dev/sampleData/business";
import { createYardPhotoBytes, YARD_SCENES } from "../dev/sampleData/pictures/yardPhotos";
import { createTestContext } from "../dev/testing/createTestContext";
import { createTestCustomer, createTestEstimate } from "../dev/testing/fixtures";
import { addTestPhoto } from "../dev/testing/mediaFixtures";
import { measureWalk } from "../src/domain/measurement/measureWalk";
import { createWalkMeasurement } from "../src/domain/measurement/walkMeasurement";
import { SECTIONS } from "../src/domain/sections";
import { buildEstimateDocument } from "../src/services/documents/buildEstimateDocument";
import { shareDocument } from "../src/services/documents/sendDocument";
import { updateEstimateDetails } from "../src/services/editor/estimateDetails";
import { listEstimates } from "../src/services/estimates/listEstimates";
import { saveMeasurement } from "../src/services/measurements/saveMeasurement";
import { renderPdf } from "./support/pdf";

// These documents are too large to type in, so the app's services build them in Node. Chromium prints them offline.
const test = baseTest.extend({
  services: async ({ browser }, provide, testInfo) => {
    const context = await createTestContext({ profile: null });

    async function printEstimate(params) {
      await shareDocument(context, { buildDocument: buildEstimateDocument, params });
      const [printJob] = context.device.controls.getCalls("printing.printToFile").at(-1);
      const pdf = await renderPdf(browser, printJob, testInfo.outputPath("estimate.pdf"));
      expect(pdf.pages, "no page is blank").not.toContain("");
      return pdf;
    }

    await provide({ context, printEstimate });
    await context.device.controls.dispose();
  },
});

const countOccurrences = (text, phrase) => text.split(phrase).length - 1;
const runPoppler = (command, ...args) => execFileSync(command, args, { encoding: "utf8" });
const countImages = (path, ...options) =>
  runPoppler("pdfimages", "-list", ...options, path).match(/^[ \d]+ image /gm).length;
const createNumberedWords = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}x`);

async function findSampleEstimateId(context, searchText) {
  await SCENARIOS.sample(context);
  const [estimate] = await listEstimates(context, { searchText, offset: 0, limit: 1 });
  return estimate.id;
}

for (const [paperSize, expectedSize] of [
  ["letter", "(letter)"],
  ["a4", "(A4)"],
]) {
  test.describe(`on ${paperSize} paper`, () => {
    test.beforeEach(({ services }) => addBusiness(services.context, { paperSize }));

    test("one line prints as the offer and one page of detail", async ({ services: { context, printEstimate } }) => {
      const { pages, path } = await printEstimate({ estimateId: await createTestEstimate(context) });

      expect(runPoppler("pdfinfo", path)).toContain(expectedSize);
      expect(pages).toEqual([expect.stringContaining("Accepted by"), expect.stringContaining("Hardwood mulch")]);
    });

    test("each of 200 lines prints once", async ({ services: { context, printEstimate } }) => {
      const names = createNumberedWords("Item", 200);
      const lineItems = names.map((description, index) => ({ description, section: SECTIONS[index % 7] }));

      const { text, pages } = await printEstimate({ estimateId: await createTestEstimate(context, { lineItems }) });

      expect(names.filter((name) => countOccurrences(text, name) !== 1)).toEqual([]);
      expect(pages[0]).toContain("Total $20,000.00");
    });

    test("12 photos print with their captions", async ({ services: { context, printEstimate } }) => {
      const estimateId = await createTestEstimate(context);
      const captions = createNumberedWords("View", 12);
      for (const [index, caption] of captions.entries()) {
        const bytes = createYardPhotoBytes(YARD_SCENES[index % YARD_SCENES.length]);
        await addTestPhoto(context, { estimateId, caption, bytes });
      }

      const { text, pages, path } = await printEstimate({ estimateId });

      expect(countImages(path)).toBe(12);
      expect(text).toContain(captions.join(" "));
      expect(pages).toHaveLength(4);
    });
  });
}

test("page one holds the business's credentials, the offer and the signature line", async ({ services }) => {
  const estimateId = await findSampleEstimateId(services.context, "Q-0042");

  const { pages } = await services.printEstimate({ estimateId });

  for (const expectedText of [
    "Evergreen Yard Co.",
    "License LC-204817",
    "Insured by Harbor Mutual, policy GL-7731-042",
    "Front beds and patio",
    "Drip line (not included)",
    "Deposit due (25%)",
    "Accepted by",
  ]) {
    expect(pages[0]).toContain(expectedText);
  }
});

test("a signed estimate has the signature on page one", async ({ services }) => {
  const estimateId = await findSampleEstimateId(services.context, "Q-0026");

  const { pages, path } = await services.printEstimate({ estimateId });

  expect(pages[0]).toContain("Accepted by Dana Whitfield");
  expect(countImages(path, "-l", "1"), "logo and signature").toBe(2);
});

test("three variants are compared on page one, and each can be signed", async ({ services }) => {
  const estimateId = await findSampleEstimateId(services.context, "Maple Court");

  const { pages, text } = await services.printEstimate({ estimateId, includesVariants: true });

  expect(pages[0]).toMatch(/Good Better Best .* Total \$[\d,.]+ \$[\d,.]+ \$[\d,.]+/);
  expect(pages[1], "the comparison fits one page").toContain("Courtyard patio · Good");
  expect(countOccurrences(text, "Accepted by")).toBe(3);
});

test("a description longer than a page prints once, among 40 lines", async ({ services }) => {
  const words = createNumberedWords("word", 700);
  const names = createNumberedWords("Item", 39);
  const lineItems = [...names.slice(0, 20), words.join(" "), ...names.slice(20)].map((description) => ({
    description,
  }));
  await addBusiness(services.context);
  const estimateId = await createTestEstimate(services.context, { lineItems });

  const { text } = await services.printEstimate({ estimateId });

  expect([...names, ...words].filter((word) => countOccurrences(text, word) !== 1)).toEqual([]);
});

test("a scope and terms longer than a page print once", async ({ services: { context, printEstimate } }) => {
  const [scopeWords, termsWords] = [createNumberedWords("scope", 600), createNumberedWords("term", 400)];
  await addBusiness(context, { paymentTerms: termsWords.join(" ") });
  const estimateId = await createTestEstimate(context);
  await updateEstimateDetails(context, { estimateId, changes: { scopeText: scopeWords.join(" ") } });

  const { text } = await printEstimate({ estimateId });

  expect([...scopeWords, ...termsWords].filter((word) => countOccurrences(text, word) !== 1)).toEqual([]);
});

test("accents, other scripts and markup characters print as typed", async ({ services }) => {
  const descriptions = ["庭園", "12 m² ± 3", "Beds <3 ft & edging", "<b>Gate</b>"];
  await addBusiness(services.context);
  const estimateId = await createTestEstimate(services.context, {
    customerId: await createTestCustomer(services.context, { name: "Jardín Núñez" }),
    lineItems: descriptions.map((description) => ({ description })),
  });

  const { text } = await services.printEstimate({ estimateId });

  for (const expectedText of ["Jardín Núñez", ...descriptions]) expect(text).toContain(expectedText);
});

test("an unpriced draft with long names is marked Draft on page one", async ({
  services: { context, printEstimate },
}) => {
  await addBusiness(context, {
    name: "Evergreen Landscape Design, Construction and Grounds Maintenance of Greater Madison",
  });
  const estimateId = await createTestEstimate(context, {
    customerId: await createTestCustomer(context, {
      name: "Oakridge Parkway Condominium Owners Association, Phase Two",
    }),
    lineItems: [{ unitPriceCents: 98_765_432_10 }, { description: "Sod", unitPriceCents: null }],
  });

  const { pages } = await printEstimate({ estimateId });

  expect(pages).toEqual([expect.stringContaining("Draft"), expect.stringContaining("Not priced yet")]);
});

test("a walked area prints with its estimate-grade label", async ({ services: { context, printEstimate } }) => {
  await addBusiness(context);
  const estimateId = await createTestEstimate(context);
  const values = createWalkMeasurement(measureWalk(WALK_SCRIPTS.good.createFixes(0)), "imperial");
  const parentMeasurementId = await saveMeasurement(context, { estimateId, values });
  await saveMeasurement(context, { estimateId, values: { method: "circle", dimensionA: "9", parentMeasurementId } });
  await saveMeasurement(context, { estimateId, values: { method: "length", dimensionA: "42" } });

  const { text } = await printEstimate({ estimateId });

  expect(text).toMatch(/Estimate-grade measurement, not a survey/);
});
