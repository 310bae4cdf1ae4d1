import { StyleSheet } from "react-native";

import { Button, Card, IconTile, QueryView, Row, Screen, Stack, Text } from "../../components";
import { countExportRows, exportInvoicesCsv, exportPaymentsCsv } from "../../services/invoices/bookkeepingExport";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatCount } from "../../utils/text";
import { DateRangePicker } from "../reports/DateRangePicker";
import { useDateRangeSelection } from "../reports/useDateRangeSelection";

function ExportCard({ noun, rowCount, description, icon, color, onExport }) {
  const isEmpty = rowCount === 0;
  return (
    <Card>
      <Stack>
        <Row>
          <IconTile icon={icon} color={color} />
          <Stack gap={2} style={styles.texts}>
            <Text variant="heading">{isEmpty ? `No ${noun}s in these dates` : formatCount(rowCount, noun)}</Text>
            <Text variant="caption">{isEmpty ? "Choose other dates above." : description}</Text>
          </Stack>
        </Row>
        <Button
          title={`Export ${noun}s`}
          icon="share-outline"
          variant="tinted"
          isDisabled={isEmpty}
          onPress={onExport}
        />
      </Stack>
    </Card>
  );
}

export function InvoiceExportScreen() {
  const runService = useServiceRunner();
  const selection = useDateRangeSelection("thisYear");
  const { dateRange } = selection;
  const query = useServiceQuery(countExportRows, dateRange);

  return (
    <Screen title="Export for bookkeeper" subtitle={selection.label}>
      <DateRangePicker selection={selection} />
      <QueryView query={query}>
        {({ invoiceCount, paymentCount }) => (
          <>
            <ExportCard
              noun="invoice"
              rowCount={invoiceCount}
              description="With each tax in its own column, totals and balances."
              icon="receipt-outline"
              color="blue"
              onExport={() => runService(exportInvoicesCsv, dateRange)}
            />
            <ExportCard
              noun="payment"
              rowCount={paymentCount}
              description="Deposits, payments and refunds, by the day they were made."
              icon="wallet-outline"
              color="green"
              onExport={() => runService(exportPaymentsCsv, dateRange)}
            />
          </>
        )}
      </QueryView>
      <Text variant="caption" align="center">
        Each is a CSV file that opens in any spreadsheet.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
