import { expect } from "../support/fixtures";
import { clickButton, getRow } from "./controls";

export async function openSettingsPage(page, title) {
  await getRow(page, title).click();
  await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
}

export async function saveSettingsPage(page) {
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
}
