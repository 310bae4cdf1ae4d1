import { showConfirm } from "../../components";

/** Neither the share sheet nor the mail app reports whether anything was sent, so the user is asked. */
export function confirmDocumentSent(customerName, message) {
  return showConfirm({
    title: `Did it go to ${customerName}?`,
    message,
    confirmTitle: "Mark sent",
    cancelTitle: "Not yet",
    icon: "paper-plane",
  });
}
