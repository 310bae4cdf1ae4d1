import { roundToCents, toBig } from "../../utils/decimal";

const JOB_SIZE_RANGES = [
  { label: "Under $500", limitCents: 50_000 },
  { label: "$500 to $2k", limitCents: 200_000 },
  { label: "$2k to $5k", limitCents: 500_000 },
  { label: "$5k to $10k", limitCents: 1_000_000 },
  { label: "$10k and up", limitCents: Infinity },
];

/** `winRatePercent` is null while no job is decided. */
export function summarizeOutcomes({ wonCount, declinedCount, expiredCount, openCount }) {
  const decidedCount = wonCount + declinedCount + expiredCount;
  const winRatePercent = decidedCount === 0 ? null : Math.round((100 * wonCount) / decidedCount);
  return { wonCount, declinedCount, expiredCount, openCount, decidedCount, winRatePercent };
}

/** `averageCents` is null when `jobs` is empty. */
export function summarizeJobValues(jobs) {
  const sizeRanges = JOB_SIZE_RANGES.map(({ label }) => ({ label, jobCount: 0 }));
  let totalCents = 0;
  for (const job of jobs) {
    totalCents += job.totalCents;
    sizeRanges[JOB_SIZE_RANGES.findIndex(({ limitCents }) => job.totalCents < limitCents)].jobCount += 1;
  }
  const averageCents = jobs.length === 0 ? null : roundToCents(toBig(totalCents).div(jobs.length));
  return { jobCount: jobs.length, totalCents, averageCents, sizeRanges };
}
