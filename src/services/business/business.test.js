import { createPngBytes } from "../../../dev/fakes/createPngBytes";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import {
  INITIAL_SETUP_VALUES,
  profileSchema,
  setupSchema,
  toProfileFormValues,
} from "../../domain/business/profileForm";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { listLibraryItems } from "../library/libraryItems";
import { advanceDocumentNumbers, getNextDocumentNumbers } from "./documentNumbering";
import { getBusinessProfile } from "./getBusinessProfile";
import { pickLogo } from "./pickLogo";
import { completeSetup, getSetupDraft, saveSetupDraft } from "./setup";
import { updateBusinessProfile, updateMaterialDefaults } from "./updateBusinessProfile";

const SETUP_VALUES = { ...INITIAL_SETUP_VALUES, name: "Evergreen Yard Co.", trades: ["bedsAndMulch"] };

let context;

beforeEach(async () => {
  context = await createTestContext({ profile: null });
});

afterEach(() => context.device.controls.dispose());

const finishSetup = (overrides) =>
  completeSetup(context, { values: setupSchema.parse({ ...SETUP_VALUES, ...overrides }) });
const listAllLibraryItems = () => listLibraryItems(context, { limit: 500 });

async function editProfile(changes) {
  const formValues = toProfileFormValues(await getBusinessProfile(context));
  await updateBusinessProfile(context, { values: profileSchema.parse({ ...formValues, ...changes }) });
}

describe("Setup", () => {
  test("keeps a draft as typed, invalid text included", async () => {
    const draft = { stepIndex: 2, values: { ...SETUP_VALUES, validDays: "3o" } };
    await saveSetupDraft(context, draft);
    expect(await getSetupDraft(context)).toEqual(draft);
  });

  test("seeds only the chosen trades", async () => {
    await finishSetup({ trades: ["planting", "irrigation"] });
    const trades = (await listAllLibraryItems()).map((item) => item.trade);
    expect(new Set(trades)).toEqual(new Set(["planting", "irrigation"]));
  });

  test("stores no profile when seeding fails", async () => {
    context.device.controls.failNext("database.runAsync", { skipCount: 1 });
    await expect(finishSetup()).rejects.toThrow();
    expect(await getBusinessProfile(context)).toBeNull();
  });

  test("stores the picked logo with the profile", async () => {
    context.device.controls.queuePickedImages([createPngBytes({ width: 40, height: 40 })]);
    const logo = await pickLogo(context);
    await finishSetup({ logo });
    expect(await getBusinessProfile(context)).toMatchObject({ logoPath: logo.relativePath });
  });

  test("returns no logo when the picker is cancelled", async () => {
    expect(await pickLogo(context)).toBeNull();
  });
});

describe("Settings", () => {
  beforeEach(() => finishSetup());

  test("saving an untouched form changes nothing", async () => {
    const expectedProfile = await getBusinessProfile(context);
    await editProfile({});
    expect(await getBusinessProfile(context)).toEqual(expectedProfile);
  });

  test("a new currency leaves existing estimates alone", async () => {
    const estimateId = await createTestEstimate(context);
    await editProfile({ currency: "CAD" });
    expect((await getEstimateRecord(context, { estimateId })).estimate.currency).toBe("USD");
  });

  test("new units add library items in those units", async () => {
    await editProfile({ unitSystem: "metric" });
    expect((await listAllLibraryItems()).map((item) => item.unit)).toContain("m³");
  });

  test("material sizes are kept for each unit system", async () => {
    await updateMaterialDefaults(context, { values: { bagVolume: "3" } });
    await editProfile({ unitSystem: "metric" });
    await updateMaterialDefaults(context, { values: { bagVolume: "40" } });
    const { materialDefaults } = await getBusinessProfile(context);
    expect(materialDefaults).toEqual({ imperial: { bagVolume: "3" }, metric: { bagVolume: "40" } });
  });

  test("document numbers only move forward", async () => {
    await advanceDocumentNumbers(context, { values: { quote: 500, invoice: 20 } });
    await advanceDocumentNumbers(context, { values: { quote: 10, invoice: 21 } });
    expect(await getNextDocumentNumbers(context)).toEqual({ quote: 500, invoice: 21 });
  });
});
