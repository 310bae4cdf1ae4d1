import { z } from "zod";

import { createMoneyField, createTextField } from "../fields";
import { localizeWords } from "../regionalWords";
import { describeAmountLimit } from "./account";

export const PAYMENT_KIND_LABELS = { deposit: "Deposit", payment: "Payment", refund: "Refund" };

export const PAYMENT_METHODS = ["cash", "check", "card", "transfer", "other"];

const PAYMENT_METHOD_LABELS = { cash: "Cash", check: "Check", card: "Card", transfer: "Transfer", other: "Other" };

export function formatPaymentMethod(method, currency) {
  return localizeWords(PAYMENT_METHOD_LABELS[method], currency);
}

export function createPaymentSchema({ kind, maxAmountCents }) {
  return z.object({
    amountCents: createMoneyField({ isZeroAllowed: false }).pipe(
      z.number().max(maxAmountCents, describeAmountLimit(kind, maxAmountCents)),
    ),
    date: z.iso.date("Choose a date"),
    method: z.enum(PAYMENT_METHODS),
    note: createTextField(),
  });
}
