import { ValueRow } from "../../components";
import { getInvoicedTaxes } from "../../services/reports/getInvoicedTaxes";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatMoney } from "../../utils/money";
import { ReportCard } from "./ReportCard";

export function TaxCard({ dateRange, currency }) {
  const { data: taxes = [] } = useServiceQuery(getInvoicedTaxes, { ...dateRange, currency });
  if (taxes.length === 0) return null;
  return (
    <ReportCard title="Tax invoiced" method="On the invoices issued in these dates, paid or not, less void ones.">
      {taxes.map(({ name, amountCents }) => (
        <ValueRow key={name} label={name} value={formatMoney(amountCents)} isStrong />
      ))}
    </ReportCard>
  );
}
