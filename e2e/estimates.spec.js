import {
  chooseMenuAction,
  chooseRadio,
  clickButton,
  clickDialogButton,
  expectText,
  getButton,
  getField,
  getVisibleText,
  openTab,
  toggleCheckbox,
} from "./steps/controls";
import { addCustomLine, startEstimate } from "./steps/editor";
import { expectPresentTotal, openEstimate, signEstimate } from "./steps/estimates";
import { expect, test } from "./support/fixtures";

async function startPricedEstimate(page) {
  await startEstimate(page);
  await addCustomLine(page, { description: "Mulch beds", price: "2,000" });
}

test("the variant of a signed estimate replaces it once it is signed too", async ({ page, app }) => {
  await app.open();
  await startPricedEstimate(page);
  await clickButton(page, "Present");
  await signEstimate(page);
  await clickButton(page, "Edit");
  await clickDialogButton(page, "Create variant");
  await expectText(page, /^Q-0002/);

  await clickButton(page, "Present");
  await signEstimate(page);
  await clickButton(page, "Back");
  await openTab(page, "Accepted");
  await expect(getButton(page, /Q-0001.*Replaced by Q-0002/)).toBeVisible();
});

test("a customer switches variant, ticks an option and signs, and the others are declined", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Maple Court");
  await clickButton(page, "Present");
  await chooseRadio(page, /^Good/);
  await expectPresentTotal(page, "$7,667.62");
  await toggleCheckbox(page, "Sealing");
  await expectPresentTotal(page, "$8,533.42");
  await signEstimate(page);

  await expectText(page, "Q-0037 · Good · Courtyard patio");
  await expect(getButton(page, /Another option chosen/)).toHaveCount(2);
});

test("presenting an estimate with an unpriced line leads to that line", async ({ page, app }) => {
  await app.open();
  await startEstimate(page);
  await addCustomLine(page, { description: "Stump grinding" });
  await clickButton(page, "Present");
  await expect(page.getByRole("dialog")).toContainText("“Stump grinding” has no price yet");
  await clickDialogButton(page, "Add the price");
  await expect(getField(page, "Description")).toHaveValue("Stump grinding");
});

test("a shared draft is marked sent only when the owner says that it went", async ({ page, app }) => {
  await app.open();
  await startPricedEstimate(page);
  await chooseMenuAction(page, "Preview and share");
  await clickButton(page, "Share");
  await clickDialogButton(page, "Not yet");
  await expectText(page, /^Draft · until/);

  await clickButton(page, "Share");
  await clickDialogButton(page, "Mark sent");
  await expect(getVisibleText(page, "Until Jun 11")).toHaveCount(1);
  await expect(getVisibleText(page, /^Draft · until/)).toBeHidden();
});

test("a job is duplicated for another customer", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Birch Lane");
  await chooseMenuAction(page, "Duplicate as a new job");
  await clickDialogButton(page, "Another customer");
  await clickButton(page, /Hilltop Bakery/);
  await expect(page.getByRole("heading", { name: "Hilltop Bakery" })).toBeVisible();
  await expectText(page, "Q-0043 · Cleanup");
});

for (const [timezoneId, utcOffset] of [
  ["America/Los_Angeles", "-07:00"],
  ["Australia/Sydney", "+10:00"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("an estimate saved three times is valid through 30 June and expires at midnight", async ({ page, app }) => {
      await app.open();
      await startPricedEstimate(page);
      await openTab(page, "Details");
      for (let saveCount = 0; saveCount < 3; saveCount += 1) {
        await clickButton(page, /^Valid until/);
        const picker = getField(page, "Valid until");
        await picker.clear();
        await picker.fill("2027-06-30");
        await expect(getButton(page, "Valid until, Jun 30, 2027")).toBeVisible();
      }
      await chooseMenuAction(page, "Mark sent");
      await clickButton(page, "Back");

      await openTab(page, "Sent");
      await app.resumeOn(new Date(`2027-06-30T23:30:00${utcOffset}`));
      await expect(getButton(page, /Q-0001.*Expires today/)).toBeVisible();
      await app.resumeOn(new Date(`2027-07-01T00:00:00${utcOffset}`));
      await openTab(page, "Expired");
      await expect(getButton(page, /Q-0001.*Expired Jun 30/)).toBeVisible();
    });
  });
}
