import { clickButton, clickDialogButton } from "./steps/controls";
import { openEstimate } from "./steps/estimates";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Birch Lane");
});

test("the preview shares the document that it shows, under a readable name", async ({ page, app }) => {
  await clickButton(page, "View PDF");
  await expect(page.frameLocator("iframe[title='Document preview']").getByText("Prepared for")).toBeVisible();

  await clickButton(page, "Share PDF");

  expect((await app.waitForSharedFile()).name).toBe("Q-0040 Birch Lane.pdf");
  expect((await app.waitForPdf()).pages[0]).toContain("Birch Lane");
});

test("a failed PDF is emailed after Try again", async ({ page, app }) => {
  await app.controls.failNext("printing.printToFile");
  await clickButton(page, "Email");

  await clickDialogButton(page, "Try again");

  expect((await app.waitForCall("mail.compose")).recipients).toEqual(["birchlane@mail.example"]);
});
