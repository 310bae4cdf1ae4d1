import { Row, Stack, Text } from "../../components";
import { formatMonth } from "../../utils/dates";
import { formatMoney } from "../../utils/money";

function TableRow({ label, cells, color }) {
  return (
    <Row gap={4} isEven accessible>
      <Text variant="caption">{label}</Text>
      {cells.map((cell, index) => (
        <Text key={index} variant="label" color={color} align="right" isTabular>
          {cell}
        </Text>
      ))}
    </Row>
  );
}

/** The exact amounts behind a MonthlyChart of the same `months` and `series`. */
export function MonthlyTable({ months, series }) {
  return (
    <Stack gap={10}>
      <TableRow label="Month" cells={series.map(({ label }) => label)} />
      {months.map((entry) => (
        <TableRow
          key={entry.month}
          label={formatMonth(entry.month, "medium")}
          cells={series.map(({ key }) => formatMoney(entry[key]))}
          color="text"
        />
      ))}
    </Stack>
  );
}
