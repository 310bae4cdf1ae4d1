import { FittedText, Stack, Text } from "../../components";
import { colors } from "../../theme";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";
import { BarList } from "./BarList";
import { ReportCard } from "./ReportCard";

export function JobValueCard({ jobValues: { jobCount, totalCents, averageCents, sizeRanges } }) {
  const bars = sizeRanges
    .filter((range) => range.jobCount > 0)
    .map((range) => ({ label: range.label, count: range.jobCount, valueText: formatCount(range.jobCount, "job") }));

  return (
    <ReportCard
      title="Average accepted job"
      method="The latest accepted total of each job won, with tax."
      emptyMessage={jobCount === 0 && "No job was won in these dates."}
    >
      <Stack gap={0}>
        <FittedText variant="title" text={formatMoney(averageCents ?? 0)} />
        <Text variant="caption">{`${formatCount(jobCount, "job")} worth ${formatMoney(totalCents)}`}</Text>
      </Stack>
      <BarList bars={bars} color={colors.indigo} />
    </ReportCard>
  );
}
