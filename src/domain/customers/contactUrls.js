const PHONE_EXTENSION = /\s*(?:x|ext\.?|#)\s*\d+\s*$/i;

/** Returns `{ call, text, email }`. A URL is null when the customer has no usable value for it. */
export function getContactUrls({ phone, email }) {
  const number = phone.replace(PHONE_EXTENSION, "").replace(/[^\d+]/g, "");
  const hasNumber = /\d/.test(number);
  return {
    call: hasNumber ? `tel:${number}` : null,
    text: hasNumber ? `sms:${number}` : null,
    email: email ? `mailto:${encodeURIComponent(email).replace("%40", "@")}` : null,
  };
}
