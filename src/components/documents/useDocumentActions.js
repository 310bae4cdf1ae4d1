import { emailDocument, openDocument, shareDocument } from "../../services/documents/sendDocument";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceRunner } from "../../state/ServiceProvider";
import { playHaptic } from "../buttons/haptics";
import { showConfirm } from "../dialogs/messageDialogs";

function confirmRetry(error) {
  playHaptic("error");
  return showConfirm({
    tone: "red",
    title: "The PDF could not be made",
    message: error.userMessage ?? "Nothing has been lost or sent. If it happens again, check the phone’s free storage.",
    confirmTitle: "Retry",
  });
}

function confirmShareInstead() {
  return showConfirm({
    icon: "mail",
    title: "No mail app is set up",
    message: "You can share the PDF through another app instead.",
    confirmTitle: "Share PDF",
  });
}

/**
 * Returns `openPdf`, `sharePdf` and `emailPdf` for the document that the service `buildDocument` builds from `params`.
 * Each offers Retry after a failure, and resolves to whether the PDF was handed to another app.
 */
export function useDocumentActions(buildDocument, params) {
  const { mail } = useDevice();
  const runService = useServiceRunner();

  async function runWithRetry(service) {
    try {
      await runService(service, { buildDocument, params });
      return true;
    } catch (error) {
      return (await confirmRetry(error)) && runWithRetry(service);
    }
  }

  async function emailPdf() {
    if (await mail.isAvailable()) return runWithRetry(emailDocument);
    return (await confirmShareInstead()) && runWithRetry(shareDocument);
  }

  return { openPdf: () => runWithRetry(openDocument), sharePdf: () => runWithRetry(shareDocument), emailPdf };
}
