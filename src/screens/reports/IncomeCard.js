import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton, Row, Stack, Text } from "../../components";
import { colors } from "../../theme";
import { formatMonth } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { LegendDot } from "./LegendDot";
import { MonthlyChart } from "./MonthlyChart";
import { MonthlyTable } from "./MonthlyTable";
import { ReportCard } from "./ReportCard";

const MONTHS_PER_PAGE = 12;
const SERIES = [
  { key: "invoicedCents", label: "Invoiced", color: colors.blue },
  { key: "collectedCents", label: "Collected", color: colors.green },
];

/** Shows twelve months at a time, starting with the latest. */
function MonthlyIncome({ months }) {
  const [pageIndex, setPageIndex] = useState(0);
  const [isShowingFigures, setIsShowingFigures] = useState(false);
  const endIndex = months.length - pageIndex * MONTHS_PER_PAGE;
  const startIndex = Math.max(endIndex - MONTHS_PER_PAGE, 0);
  const pageMonths = months.slice(startIndex, endIndex);
  const pageLabel = [pageMonths[0], pageMonths.at(-1)].map(({ month }) => formatMonth(month, "medium")).join(" to ");

  return (
    <>
      {months.length > MONTHS_PER_PAGE && (
        <Row justify="space-between" gap={0}>
          <IconButton
            icon="chevron-back"
            label="Earlier months"
            variant="plain"
            isDisabled={startIndex === 0}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text variant="label" align="center" style={styles.pageLabel}>
            {pageLabel}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Later months"
            variant="plain"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
      )}
      <MonthlyChart months={pageMonths} series={SERIES} label={`Invoiced and collected, ${pageLabel}`} />
      {isShowingFigures && <MonthlyTable months={pageMonths} series={SERIES} />}
      <Button
        title={isShowingFigures ? "Hide monthly figures" : "Show monthly figures"}
        variant="plain"
        size="small"
        onPress={() => setIsShowingFigures(!isShowingFigures)}
      />
    </>
  );
}

export function IncomeCard({ income }) {
  return (
    <ReportCard
      title="Invoiced and collected"
      method="By month issued and month received, less void invoices and refunds."
      emptyMessage={income.months.length === 0 && "Nothing was invoiced or collected in these dates."}
    >
      <Row isWrapping justify="space-between">
        {SERIES.map(({ key, label, color }) => (
          <Stack key={key} gap={0} accessible>
            <Row gap={6}>
              <LegendDot color={color} />
              <Text variant="label">{label}</Text>
            </Row>
            <Text variant="amount">{formatMoney(income[key])}</Text>
          </Stack>
        ))}
      </Row>
      {/* The key returns to the first page when the number of pages can have changed. */}
      <MonthlyIncome key={income.months.length} months={income.months} />
    </ReportCard>
  );
}

const styles = StyleSheet.create({ pageLabel: { flexShrink: 1 } });
