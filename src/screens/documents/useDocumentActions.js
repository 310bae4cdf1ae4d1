import { playHaptic, showConfirm, useGuardedHandler } from "../../components";
import { emailDocument, openDocument, shareDocument } from "../../services/documents/sendDocument";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceRunner } from "../../state/ServiceProvider";
import { DOCUMENT_KINDS } from "./documentKinds";

function confirmRetry(error) {
  playHaptic("error");
  return showConfirm({
    tone: "red",
    title: "The PDF could not be made",
    message: error.userMessage ?? "Nothing has been lost or sent. If it happens again, check the phone’s free storage.",
    confirmTitle: "Try again",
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

/** Returns `openPdf`, `sharePdf` and `emailPdf`. Each offers a retry after a failure. */
export function useDocumentActions(kind, params) {
  const { buildDocument, offerMarkSent } = DOCUMENT_KINDS[kind];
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

  async function sendPdf(service) {
    if (await runWithRetry(service)) await offerMarkSent(runService, params);
  }

  async function emailPdf() {
    if (await mail.isAvailable()) await sendPdf(emailDocument);
    else if (await confirmShareInstead()) await sendPdf(shareDocument);
  }

  // The actions share one guard, so that a second sheet cannot open over the first.
  const [runAction] = useGuardedHandler((action) => action());
  return {
    openPdf: () => runAction(() => runWithRetry(openDocument)),
    sharePdf: () => runAction(() => sendPdf(shareDocument)),
    emailPdf: () => runAction(emailPdf),
  };
}
