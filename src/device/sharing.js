import { File } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";

const UTI_BY_MIME_TYPE = {
  "application/pdf": "com.adobe.pdf",
  "application/zip": "public.zip-archive",
  "text/csv": "public.comma-separated-values-text",
};

export const sharing = {
  shareFile: ({ uri, mimeType, dialogTitle }) =>
    shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle }),
  async shareText({ text, title }) {
    await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
  },
  // Android cannot infer the type of a file whose path contains a space or a non-ASCII character.
  previewFile: async ({ uri, mimeType }) => new File(uri).preview({ mimeType }),
};

export const mail = {
  isAvailable: () => isAvailableAsync(),
  // The result is dropped because Android reports "sent" whatever happened.
  async compose({ recipients, subject, body, attachmentUris }) {
    await composeAsync({ recipients, subject, body, attachments: attachmentUris });
  },
};

export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
