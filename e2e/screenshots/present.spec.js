import { chooseRadio, clickButton, clickDialogButton, expectText } from "../steps/controls";
import { drawSignature, openEstimate } from "../steps/estimates";
import { expect, test } from "../support/fixtures";

test("presenting and signing @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Q-0042");
  await clickButton(page, "Present");
  await expectText(page, "Your options");
  await captureScreen("present");
  await page.getByRole("heading", { name: "What we will do" }).scrollIntoViewIfNeeded();
  await captureScreen("present-terms");
  await clickButton(page, "Leave customer view");
  await captureScreen("present-exit");
  await clickDialogButton(page, "Stay");

  await clickButton(page, "Accept and sign");
  await clickButton(page, "Accept");
  await expectText(page, "Sign in the box first");
  await captureScreen("sign-missing-signature");
  await drawSignature(page);
  await captureScreen("sign");
});

test("comparing variants", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Maple Court");
  await clickButton(page, "Present");
  await chooseRadio(page, /^Better/);
  await expect(page.getByRole("radio", { name: /^Better/ })).toBeChecked();
  await captureScreen("present-variants");
  await clickButton(page, "Compare side by side");
  await captureScreen("present-comparison");
});
