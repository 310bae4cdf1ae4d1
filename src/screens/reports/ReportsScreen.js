import { useState } from "react";

import { EmptyState, QueryView, Screen, SegmentedControl } from "../../components";
import { getReports } from "../../services/reports/getReports";
import { useServiceQuery } from "../../state/useServiceQuery";
import { DateRangePicker } from "./DateRangePicker";
import { DeclinedOptionsCard } from "./DeclinedOptionsCard";
import { IncomeCard } from "./IncomeCard";
import { JobValueCard } from "./JobValueCard";
import { TaxCard } from "./TaxCard";
import { useDateRangeSelection } from "./useDateRangeSelection";
import { WinRateCard } from "./WinRateCard";

export function ReportsScreen({ navigation }) {
  const selection = useDateRangeSelection("thisYear");
  const [currency, setCurrency] = useState(null);
  const query = useServiceQuery(getReports, { ...selection.dateRange, currency });

  function renderEmptyState() {
    const action =
      selection.preset === "allTime"
        ? { title: "Go to estimates", onPress: () => navigation.popTo("Tabs", { screen: "Estimates" }) }
        : { title: "Show all time", onPress: () => selection.selectPreset("allTime") };
    return (
      <EmptyState
        illustration="reports"
        title="Nothing to report for these dates"
        message="Your win rate, job values and income appear once customers have answered your estimates."
        action={action}
      />
    );
  }

  function renderReports(reports) {
    const { currencies, outcomes, jobValues, declinedOptions, income } = reports;
    const hasSeveralCurrencies = currencies.length > 1;
    if (outcomes.decidedCount === 0 && income.months.length === 0 && !hasSeveralCurrencies) return renderEmptyState();

    return (
      <>
        {hasSeveralCurrencies && (
          <SegmentedControl
            label="Amounts in"
            options={currencies.map((value) => ({ value, label: value }))}
            value={reports.currency}
            onChange={setCurrency}
          />
        )}
        <WinRateCard outcomes={outcomes} />
        <JobValueCard jobValues={jobValues} />
        <IncomeCard income={income} />
        <TaxCard dateRange={selection.dateRange} currency={reports.currency} />
        <DeclinedOptionsCard declinedOptions={declinedOptions} />
      </>
    );
  }

  return (
    <Screen title="Reports" subtitle={selection.label}>
      <DateRangePicker selection={selection} />
      <QueryView query={query}>{renderReports}</QueryView>
    </Screen>
  );
}
