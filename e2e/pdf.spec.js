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
  serviceContext: async ({}, provide) => {
    const serviceContext = await createTestContext({ profile: null });
    await provide(serviceContext);
    await serviceContext.device.controls.dispose();
  },

  printEstimate: async ({ browser, serviceContext }, provide, testInfo) => {
    await provide(async (params) => {
      await shareDocument(serviceContext, { buildDocument: buildEstimateDocument, params });
      const [printJob] = serviceContext.device.controls.getCalls("printing.printToFile").at(-1);
      const pdf = await renderPdf(browser, printJob, testInfo.outputPath("estimate.pdf"));
      expect(pdf.pages, "no page is blank").not.toContain("");
      return pdf;
    });
  },
});

const countOccurrences = (text, phrase) => text.split(phrase).length - 1;
const runPoppler = (command, ...args) => execFileSync(command, args, { encoding: "utf8" });
const countImages = (path, ...options) =>
  runPoppler("pdfimages", "-list", ...options, path).match(/^[ \d]+ image /gm).length;
const createNumberedWords = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}x`);

/** Loads the sample season, and returns the id of the newest estimate that matches `searchText`. */
async function loadSampleEstimate(serviceContext, searchText) {
  await SCENARIOS.sample(serviceContext);
  const [estimate] = await listEstimates(serviceContext, { searchText, limit: 1 });
  return estimate.id;
}

for (const [paperSize, expectedSize] of [
  ["letter", "(letter)"],
  ["a4", "(A4)"],
]) {
  test.describe(`on ${paperSize} paper`, () => {
    test.beforeEach(({ serviceContext }) => addBusiness(serviceContext, { paperSize }));

    test("one line prints as the offer and one page of detail", async ({ serviceContext, printEstimate }) => {
      const { pages, path } = await printEstimate({ estimateId: await createTestEstimate(serviceContext) });

      expect(runPoppler("pdfinfo", path)).toContain(expectedSize);
      expect(pages).toEqual([expect.stringContaining("Accepted by"), expect.stringContaining("Hardwood mulch")]);
    });

    test("each of 200 lines prints once", async ({ serviceContext, printEstimate }) => {
      const names = createNumberedWords("Item", 200);
      const lineItems = names.map((description, index) => ({
        description,
        section: SECTIONS[index % SECTIONS.length],
      }));

      const { text, pages } = await printEstimate({
        estimateId: await createTestEstimate(serviceContext, { lineItems }),
      });

      expect(names.filter((name) => countOccurrences(text, name) !== 1)).toEqual([]);
      expect(pages[0]).toContain("Total $20,000.00");
    });

    test("12 photos print with their captions", async ({ serviceContext, printEstimate }) => {
      const estimateId = await createTestEstimate(serviceContext);
      const captions = createNumberedWords("View", 12);
      for (const [index, caption] of captions.entries()) {
        const bytes = createYardPhotoBytes(YARD_SCENES[index % YARD_SCENES.length]);
        await addTestPhoto(serviceContext, { estimateId, caption, bytes });
      }

      const { text, pages, path } = await printEstimate({ estimateId });

      expect(countImages(path)).toBe(12);
      expect(text).toContain(captions.join(" "));
      expect(pages).toHaveLength(4);
    });
  });
}

test("page one holds the business's credentials, the offer and the signature line", async ({
  serviceContext,
  printEstimate,
}) => {
  const estimateId = await loadSampleEstimate(serviceContext, "Q-0042");

  const { pages } = await printEstimate({ estimateId });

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

test("a signed estimate has the signature on page one", async ({ serviceContext, printEstimate }) => {
  const estimateId = await loadSampleEstimate(serviceContext, "Q-0026");

  const { pages, path } = await printEstimate({ estimateId });

  expect(pages[0]).toContain("Accepted by Dana Whitfield");
  expect(countImages(path, "-l", "1"), "logo and signature").toBe(2);
});

test("three variants are compared on page one, and each can be signed", async ({ serviceContext, printEstimate }) => {
  const estimateId = await loadSampleEstimate(serviceContext, "Maple Court");

  const { pages, text } = await printEstimate({ estimateId, includesVariants: true });

  expect(pages[0]).toMatch(/Good Better Best .* Total \$[\d,.]+ \$[\d,.]+ \$[\d,.]+/);
  expect(pages[1], "the comparison fits one page").toContain("Courtyard patio · Good");
  expect(countOccurrences(text, "Accepted by")).toBe(3);
});

test("a description longer than a page prints once, among 40 lines", async ({ serviceContext, printEstimate }) => {
  const words = createNumberedWords("word", 700);
  const names = createNumberedWords("Item", 39);
  const lineItems = [...names.slice(0, 20), words.join(" "), ...names.slice(20)].map((description) => ({
    description,
  }));
  await addBusiness(serviceContext);
  const estimateId = await createTestEstimate(serviceContext, { lineItems });

  const { text } = await printEstimate({ estimateId });

  expect([...names, ...words].filter((word) => countOccurrences(text, word) !== 1)).toEqual([]);
});

test("a scope and terms longer than a page print once", async ({ serviceContext, printEstimate }) => {
  const [scopeWords, termsWords] = [createNumberedWords("scope", 600), createNumberedWords("term", 400)];
  await addBusiness(serviceContext, { paymentTerms: termsWords.join(" ") });
  const estimateId = await createTestEstimate(serviceContext);
  await updateEstimateDetails(serviceContext, { estimateId, changes: { scopeText: scopeWords.join(" ") } });

  const { text } = await printEstimate({ estimateId });

  expect([...scopeWords, ...termsWords].filter((word) => countOccurrences(text, word) !== 1)).toEqual([]);
});

test("accents, other scripts and markup characters print as typed", async ({ serviceContext, printEstimate }) => {
  const descriptions = ["庭園", "12 m² ± 3", "Beds <3 ft & edging", "<b>Gate</b>"];
  await addBusiness(serviceContext);
  const estimateId = await createTestEstimate(serviceContext, {
    customerId: await createTestCustomer(serviceContext, { name: "Jardín Núñez" }),
    lineItems: descriptions.map((description) => ({ description })),
  });

  const { text } = await printEstimate({ estimateId });

  for (const expectedText of ["Jardín Núñez", ...descriptions]) expect(text).toContain(expectedText);
});

test("an unpriced draft with long names is marked Draft on page one", async ({ serviceContext, printEstimate }) => {
  await addBusiness(serviceContext, {
    name: "Evergreen Landscape Design, Construction and Grounds Maintenance of Greater Madison",
  });
  const estimateId = await createTestEstimate(serviceContext, {
    customerId: await createTestCustomer(serviceContext, {
      name: "Oakridge Parkway Condominium Owners Association, Phase Two",
    }),
    lineItems: [{ unitPriceCents: 98_765_432_10 }, { description: "Sod", unitPriceCents: null }],
  });

  const { pages } = await printEstimate({ estimateId });

  expect(pages).toEqual([expect.stringContaining("Draft"), expect.stringContaining("Not priced yet")]);
});

test("a walked area prints with its estimate-grade label", async ({ serviceContext, printEstimate }) => {
  await addBusiness(serviceContext);
  const estimateId = await createTestEstimate(serviceContext);
  const values = createWalkMeasurement(measureWalk(WALK_SCRIPTS.good.createFixes(0)), "imperial");
  const parentMeasurementId = await saveMeasurement(serviceContext, { estimateId, values });
  await saveMeasurement(serviceContext, {
    estimateId,
    values: { method: "circle", dimensionA: "9", parentMeasurementId },
  });
  await saveMeasurement(serviceContext, { estimateId, values: { method: "length", dimensionA: "42" } });

  const { text } = await printEstimate({ estimateId });

  expect(text).toContain("Estimate-grade measurement, not a survey");
});
