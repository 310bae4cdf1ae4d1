import { Row, Stack, Text } from "../../components";
import { formatMonth } from "../../utils/dates";
import { formatMoney } from "../../utils/money";

// Three columns of amounts fit a 360 pt screen up to this font scale.
const CELL_PROPS = { maxFontSizeMultiplier: 1.2, style: { flex: 1 } };

function TableRow({ label, cells, color }) {
  return (
    <Row gap={4} accessible>
      <Text variant="caption" {...CELL_PROPS}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text key={index} variant="label" color={color} align="right" isTabular {...CELL_PROPS}>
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
