import { File } from "expo-file-system";
import { composeAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";

import { links, mail, sharing } from "./sharing";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(async () => ({ status: "sent" })) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test.each([
  ["application/pdf", "com.adobe.pdf"],
  ["application/zip", "public.zip-archive"],
  ["text/csv", "public.comma-separated-values-text"],
])("shares %s with the UTI %s", async (mimeType, UTI) => {
  await sharing.shareFile({ uri: "file:///a", mimeType, dialogTitle: "Share" });
  expect(shareAsync).toHaveBeenLastCalledWith("file:///a", { mimeType, UTI, dialogTitle: "Share" });
});

test("shares text with its title as the subject", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await sharing.shareText({ text: "2 cu yd", title: "Order" });
  expect(share).toHaveBeenCalledWith(
    { message: "2 cu yd", title: "Order" },
    { subject: "Order", dialogTitle: "Order" },
  );
});

test("previews a file with an explicit MIME type", async () => {
  const preview = jest.spyOn(File.prototype, "preview").mockResolvedValue();
  await sharing.previewFile({ uri: "file:///Q-0001%20Lakeside.pdf", mimeType: "application/pdf" });
  expect(preview).toHaveBeenCalledWith({ mimeType: "application/pdf" });
});

test("passes attachments to the mail composer", async () => {
  await mail.compose({ recipients: ["a@example.com"], subject: "Q-0001", attachmentUris: ["file:///a.pdf"] });
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ["a@example.com"],
    subject: "Q-0001",
    attachments: ["file:///a.pdf"],
  });
});

test("does not report the composer's unreliable status", async () => {
  expect(await mail.compose({})).toBeUndefined();
});

test("rejects when no app handles a link", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unable to open URL"));
  await expect(links.openUrl("tel:555")).rejects.toThrow("Unable to open URL");
});
