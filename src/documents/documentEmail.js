/** Returns the prefilled email that carries a document to the customer. */
export function composeDocumentEmail({ business, customer, subject, message }) {
  const signOff = ["Thank you,", business.name, business.phone].filter(Boolean).join("\n");
  return { recipient: customer.email, subject, body: `Hello ${customer.name},\n\n${message}\n\n${signOff}` };
}
