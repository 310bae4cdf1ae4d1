import { Card, SectionHeader, ValueRow } from "../../components";
import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";

export function InvoiceBreakdown({ record: { invoice, work } }) {
  return (
    <>
      <SectionHeader title={invoice.title || "Details"} />
      <Card>
        <ValueRow label="Issued" value={formatDate(invoice.issueDate, invoice.currency)} />
        <ValueRow label="Due" value={formatDate(invoice.dueDate, invoice.currency)} />
        {work.totalRows.map(({ key, label, amountCents }) => (
          <ValueRow key={key} label={label} value={formatMoney(amountCents)} />
        ))}
        <ValueRow label="Total" value={formatMoney(invoice.totalCents)} isStrong />
      </Card>
    </>
  );
}
