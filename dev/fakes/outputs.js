import { strToU8 } from "fflate";

const NON_EMBEDDED_IMAGE_PATTERN = /<img[^>]*\ssrc="(?!data:)([^"]*)"/;
const SHAREABLE_MIME_TYPES = ["application/pdf", "text/csv", "application/zip"];

/** Printing, sharing, mail and links. A printed "PDF" holds its HTML; `onExport` receives each file that is sent. */
export function createFakeOutputs({ files, ids, onExport = async () => {} }) {
  let isMailAvailable = true;

  async function sendFile(uri) {
    if (!(await files.exists(uri))) throw new Error(`uri does not exist: ${uri}`);
    await onExport(uri);
  }

  return {
    printing: {
      async printToFile({ html, widthPt, heightPt }) {
        if (!(widthPt > 0 && heightPt > 0)) throw new Error(`page size must be positive: ${widthPt} × ${heightPt}`);
        const imageSource = html.match(NON_EMBEDDED_IMAGE_PATTERN)?.[1];
        if (imageSource !== undefined) throw new Error(`img src must be a data: URI, received ${imageSource}`);
        const uri = files.getCacheUri(`Print/${ids.createId()}.pdf`);
        await files.writeBytes(uri, strToU8(html));
        return uri;
      },
    },
    sharing: {
      async shareFile({ uri, mimeType }) {
        if (!SHAREABLE_MIME_TYPES.includes(mimeType)) throw new Error(`mimeType has no known UTI: ${mimeType}`);
        await sendFile(uri);
      },
      async shareText({ text }) {
        if (!text) throw new Error("text must not be empty");
      },
      async previewFile({ uri, mimeType }) {
        if (!mimeType) throw new Error(`mimeType is required to preview ${uri}`);
        await sendFile(uri);
      },
    },
    mail: {
      isAvailable: async () => isMailAvailable,
      async compose({ attachmentUris = [] }) {
        if (!isMailAvailable) throw new Error("Mail services are not available");
        for (const uri of attachmentUris) await sendFile(uri);
      },
    },
    links: {
      async openUrl(url) {
        if (!/^(tel|sms|mailto):/.test(url)) throw new Error(`No app handles url ${url}`);
      },
      openSettings: async () => {},
    },
    controls: {
      setMailAvailable(isAvailable) {
        isMailAvailable = isAvailable;
      },
    },
  };
}
