import { getEstimateBadge } from "./estimateBadge";

const ESTIMATE = {
  currency: "USD",
  validUntil: "2027-06-12",
  decidedDate: "2027-05-21",
  lastActivityAt: new Date(2027, 4, 30, 12).toISOString(),
  signatureFileId: null,
  replacedByEstimateId: null,
};

test.each([
  ["Until Jun 12", { status: "sent" }],
  ["Until 12 Jun", { status: "sent", currency: "AUD" }],
  ["Quiet 9 days", { status: "sent", lastActivityAt: new Date(2027, 4, 23, 23).toISOString() }],
  ["Expires in 2 days", { status: "sent", validUntil: "2027-06-03" }],
  ["Expires tomorrow", { status: "sent", validUntil: "2027-06-02" }],
  ["Expires today", { status: "sent", validUntil: "2027-06-01" }],
  ["Signed May 21", { status: "accepted", signatureFileId: "file" }],
  ["Accepted May 21", { status: "accepted" }],
  ["Invoiced", { status: "accepted", invoiceStatus: "open" }],
  ["Paid", { status: "accepted", invoiceStatus: "paid" }],
  ["Replaced by Q-0007", { status: "accepted", replacedByEstimateId: "variant", replacedByQuoteNumber: 7 }],
  ["Another option chosen", { status: "declined", declineReason: "otherVariant" }],
  ["Cancelled May 21", { status: "declined", declineReason: "cancelled" }],
  ["Expired Jun 12", { status: "expired" }],
])("the badge reads %s", (expectedLabel, fields) => {
  expect(getEstimateBadge({ ...ESTIMATE, ...fields }, "2027-06-01").label).toBe(expectedLabel);
});
