import { advanceCounter, getNextNumbers } from "../../database/repositories/counterRepository";

/** Returns `{ quote, invoice }`. */
export function getNextDocumentNumbers({ database }) {
  return database.runQuery(getNextNumbers);
}

/** A value below the current next number leaves that counter unchanged. */
export function advanceDocumentNumbers({ database }, { values }) {
  return database.runTransaction(async (handle) => {
    await advanceCounter(handle, "quote", values.quote);
    await advanceCounter(handle, "invoice", values.invoice);
  });
}
