import { colors } from "../../theme";
import { BarList } from "./BarList";
import { ReportCard } from "./ReportCard";

export function DeclinedOptionsCard({ declinedOptions }) {
  const bars = declinedOptions.map(({ name, declinedCount, offeredCount }) => ({
    label: name,
    count: declinedCount,
    valueText: `${declinedCount} of ${offeredCount}`,
  }));

  return (
    <ReportCard
      title="Most-declined options"
      method="Times unticked out of times offered, on accepted estimates."
      emptyMessage={bars.length === 0 && "No customer unticked an option in these dates."}
    >
      <BarList bars={bars} color={colors.amber} />
    </ReportCard>
  );
}
