import { SummaryCard } from "../../components";
import { formatDecimal } from "../../utils/decimal";
import { formatCount } from "../../utils/text";

const SUMMARIES = {
  draft: { icon: "create", color: "blue", describeCount: (count) => `${formatCount(count, "job")} being priced` },
  sent: {
    icon: "paper-plane",
    color: "green",
    describeCount: (count) => `Waiting on ${formatCount(count, "customer")}`,
  },
  accepted: { icon: "trophy", color: "green", describeCount: (count) => `${formatCount(count, "job")} won` },
  declined: { icon: "close-circle", color: "red", describeCount: (count) => `${formatCount(count, "job")} lost` },
  expired: { icon: "hourglass", color: "amber", describeCount: (count) => `${formatCount(count, "job")} to follow up` },
};

/** `totals` has one entry for each currency, since amounts in different currencies are never added. */
export function EstimateSummaryCard({ status, totals }) {
  const { icon, color, describeCount } = SUMMARIES[status];
  const jobCount = totals.reduce((count, total) => count + total.jobCount, 0);
  const figures = totals.map(({ currency, totalCents }) => {
    const amount = `$${formatDecimal(totalCents / 100, { maxDigits: 0 })}`;
    return totals.length > 1 ? `${amount} ${currency}` : amount;
  });
  return <SummaryCard caption={describeCount(jobCount)} figures={figures} icon={icon} color={color} />;
}
