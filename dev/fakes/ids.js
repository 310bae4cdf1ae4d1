import { v7 as createUuid } from "uuid";

// With `random` given, as on the phone, ids from the same millisecond are in no order.
export const ids = { createId: () => createUuid({ random: crypto.getRandomValues(new Uint8Array(16)) }) };
