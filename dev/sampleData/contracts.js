import { billContracts } from "../../src/services/contracts/billContracts";
import { setVisitStatus } from "../../src/services/contracts/editVisit";
import { listUndecidedVisits } from "../../src/services/contracts/listVisits";
import { createContract } from "../../src/services/contracts/saveContract";
import { markInvoiceSent } from "../../src/services/invoices/invoiceSending";
import { listInvoices } from "../../src/services/invoices/listInvoices";
import { addMonthsToMonth, toDateString, toMonth } from "../../src/utils/dates";
import { buildContractLines, buildContractTerms } from "../testing/contractFixtures";

const UNDECIDED_VISIT_COUNT = 1;

const SAMPLE_CONTRACTS = [
  {
    customer: "Oakridge HOA",
    title: "Grounds care",
    billing: "monthly",
    weekdays: [1],
    prices: { "Mowing and edging": 640_00, "Bed maintenance": 220_00 },
  },
  {
    customer: "Dana Whitfield",
    title: "Weekly mowing",
    billing: "perVisit",
    weekdays: [3],
    prices: { "Mow, trim and blow": 55_00 },
  },
  {
    customer: "Hilltop Bakery",
    title: "Planter care",
    billing: "perVisit",
    weekdays: [3],
    prices: { "Water and deadhead planters": 35_00 },
  },
  {
    customer: "Elena Núñez",
    title: "Garden upkeep",
    billing: "perVisit",
    weekdays: [5],
    prices: { "Weed and tidy beds": 80_00 },
  },
];

function buildTerms({ title, billing, weekdays, prices }, startDate) {
  return buildContractTerms({
    title,
    billing,
    lineItems: Object.entries(prices).flatMap(([description, priceCents]) =>
      buildContractLines(priceCents, description),
    ),
    schedule: { kind: "weekly", weekdays, intervalWeeks: 1 },
    startDate,
  });
}

/** Four contracts that began last month, with their visits ticked and that month billed. */
export async function addSampleContracts(context, sample) {
  const { clock, controls } = context.device;
  const currentTime = clock.now();
  const startDate = `${addMonthsToMonth(toMonth(toDateString(currentTime)), -1)}-01`;

  controls.setDate(startDate);
  for (const contract of SAMPLE_CONTRACTS) {
    await createContract(context, {
      customerId: sample.customers[contract.customer],
      terms: buildTerms(contract, startDate),
    });
  }

  controls.setDate(currentTime);
  const pastVisits = await listUndecidedVisits(context, { limit: 100 });
  for (const visit of pastVisits.slice(0, -UNDECIDED_VISIT_COUNT)) {
    await setVisitStatus(context, { visitId: visit.id, status: "done" });
  }
  await billContracts(context);
  for (const { id } of await listInvoices(context, { filter: "unsent", limit: 100 })) {
    await markInvoiceSent(context, { invoiceId: id });
  }
}
