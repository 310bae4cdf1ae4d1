import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../dev/testing/renderApp";
import { drawStroke, fillField, pressControl } from "../../dev/testing/userActions";

test("a measured mulch job for a new customer is signed, shared and invoiced", async () => {
  const { device } = await renderApp();

  await pressControl("New estimate");
  await fillField("Customer name", "Dana Whitfield");
  await pressControl("Save customer");

  await pressControl("Shape");
  await fillField("Length", "20");
  await fillField("Width", "10");
  await pressControl("Save area");

  await pressControl("Use template");
  await pressControl("Mulch bed");
  await pressControl(/^Add \d+ lines$/);

  await pressControl("Present");
  await screen.findByLabelText("Total $591.00");
  await pressControl("Accept and sign");
  await drawStroke("Signature pad");
  await pressControl("Accept");

  await pressControl("Share");
  await waitFor(() => expect(device.controls.getCalls("sharing.shareFile")).toHaveLength(1));
  const [[{ html }]] = device.controls.getCalls("printing.printToFile");
  expect(html).toMatch(/\$591\.00.*Accepted by/s);

  await pressControl("Convert to invoice");
  expect(await screen.findByLabelText("Balance due $591.00")).toBeOnTheScreen();
});
