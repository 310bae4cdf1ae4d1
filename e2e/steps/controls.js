// Steps for the controls that every screen shares. A `name` is a control's whole accessible name, or a RegExp.
// A `scope` is the page, or a locator that contains the control.
import { expect } from "../support/fixtures";

const DRAG_STEP_COUNT = 4;

function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

function createPrefixPattern(text) {
  return new RegExp(`^${RegExp.escape(text)}`);
}

export function getButton(scope, name) {
  return getControl(scope, "button", name);
}

export function clickButton(scope, name) {
  return getButton(scope, name).click();
}

export function clickDialogButton(page, name) {
  return clickButton(page.getByRole("dialog"), name);
}

/** A list row, whose name is its title followed by its details. */
export function getRow(scope, title) {
  return getButton(scope, createPrefixPattern(title));
}

/** Clicks the first row on screen that contains `text` and an amount, once the list shows its current results. */
export async function clickFirstRecordRow(page, text) {
  await expect(page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  const rows = getButton(page, new RegExp(`${RegExp.escape(text)}.*\\$`));
  await expect(rows).not.toHaveCount(0);
  // FlashList recycles its rows, so their order in the DOM is not their order on screen.
  const name = await rows.evaluateAll((elements) => {
    const [topElement] = elements.toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return topElement.ariaLabel;
  });
  await clickButton(page, name);
}

export async function chooseMenuAction(page, title) {
  await clickButton(page, "More actions");
  await getRow(page.getByRole("dialog"), title).click();
}

export function getField(page, name) {
  return getControl(page, "textbox", name);
}

/** Fills the fields named by the keys of `textByName`, and skips undefined values. */
export async function fillFields(page, textByName) {
  for (const [name, text] of Object.entries(textByName)) {
    if (text !== undefined) await getField(page, name).fill(text);
  }
}

export function getRadioGroup(page, name) {
  return getControl(page, "radiogroup", name);
}

export function chooseRadio(scope, name) {
  return getControl(scope, "radio", name).click();
}

export function toggleCheckbox(page, title) {
  return getControl(page, "checkbox", createPrefixPattern(title)).click();
}

export function toggleSwitch(page, title) {
  return getControl(page, "switch", createPrefixPattern(title)).click();
}

/** A tab of the tab bar, of the editor or of a list. */
export function getTab(page, name) {
  return getControl(page, "tab", name);
}

export function openTab(page, name) {
  return getTab(page, name).click();
}

export async function openMoreEntry(page, title) {
  await openTab(page, "More");
  await getRow(page, title).click();
}

/** Excludes the screens lower in the stack, which stay mounted. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function expectText(page, text) {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}

/** Scrolls the heading to the top of its screen. */
export function scrollToHeading(page, name) {
  return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

/** Drags through `points`, each [x, y] as fractions of the size of `pad`. A single point is a tap. */
export async function dragOnPad(pad, points) {
  const { mouse } = pad.page();
  // Hovering waits until the pad has stopped moving.
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  const [start, ...rest] = points.map(([xFraction, yFraction]) => [x + xFraction * width, y + yFraction * height]);
  await mouse.move(...start);
  await mouse.down();
  for (const point of rest) await mouse.move(...point, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
