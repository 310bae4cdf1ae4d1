import { StyleSheet } from "react-native";

import { CardList, SectionHeader, Stack, Text, ValueRow } from "../../components";
import { spacing } from "../../theme";
import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";

const MAX_VISIBLE_ITEM_COUNT = 12;

export function InvoiceBreakdown({ record: { invoice, work } }) {
  const items = [...work.sections.flatMap((section) => section.lines), ...work.options, ...work.fees];
  const hiddenItemCount = items.length - MAX_VISIBLE_ITEM_COUNT;

  return (
    <>
      <SectionHeader title={invoice.title || "Details"} />
      <CardList>
        <Stack gap={spacing.sm} style={styles.group}>
          <ValueRow label="Issued" value={formatDate(invoice.issueDate, invoice.currency)} />
          <ValueRow
            label="Sent"
            value={invoice.sentDate ? formatDate(invoice.sentDate, invoice.currency) : "Not sent"}
          />
          <ValueRow label="Due" value={formatDate(invoice.dueDate, invoice.currency)} />
        </Stack>
        <Stack gap={spacing.sm} style={styles.group}>
          {items.slice(0, MAX_VISIBLE_ITEM_COUNT).map(({ name, amountCents }, index) => (
            <ValueRow key={index} label={name} value={formatMoney(amountCents)} />
          ))}
          {hiddenItemCount > 0 && (
            <Text variant="caption">{`${formatCount(hiddenItemCount, "more line")} in the PDF`}</Text>
          )}
        </Stack>
        <Stack gap={spacing.sm} style={styles.group}>
          {work.totalRows.map(({ key, label, amountCents }) => (
            <ValueRow key={key} label={label} value={formatMoney(amountCents)} />
          ))}
          <ValueRow label="Total" value={formatMoney(invoice.totalCents)} isStrong />
        </Stack>
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ group: { padding: spacing.lg } });
