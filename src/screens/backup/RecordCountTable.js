import { StyleSheet, View } from "react-native";

import { CardList, IconTile, Row, Text, useIsLargeText } from "../../components";
import { spacing } from "../../theme";
import { formatDecimal } from "../../utils/decimal";

const RECORD_KINDS = [
  { key: "customers", label: "Customers", icon: "people", color: "blue" },
  { key: "estimates", label: "Estimates", icon: "document-text", color: "indigo" },
  { key: "invoices", label: "Invoices", icon: "receipt", color: "green" },
  { key: "payments", label: "Payments", icon: "wallet", color: "green" },
  { key: "contracts", label: "Contracts", icon: "calendar", color: "blue" },
  { key: "libraryItems", label: "Library items", icon: "pricetags", color: "amber" },
  { key: "photos", label: "Photos", icon: "images", color: "indigo" },
];

function CountRow({ kind, columns }) {
  const isLargeText = useIsLargeText();
  const values = columns.map(({ counts }) => formatDecimal(counts[kind.key]));
  const spokenValues = columns.map(({ title }, index) => (title ? `${title} ${values[index]}` : values[index]));
  return (
    <View accessible role="group" aria-label={`${kind.label}: ${spokenValues.join(", ")}`}>
      <Row gap={spacing.sm} style={styles.row}>
        {isLargeText ? null : <IconTile icon={kind.icon} color={kind.color} size={30} />}
        <Text variant="subhead" style={styles.label}>
          {kind.label}
        </Text>
        {values.map((value, index) => (
          <Text key={index} variant="row" align="right" isTabular style={styles.value}>
            {value}
          </Text>
        ))}
      </Row>
    </View>
  );
}

/** `columns` is `[{ title, counts }]`. A single column needs no title. */
export function RecordCountTable({ columns }) {
  return (
    <CardList>
      {columns.length > 1 ? (
        <Row gap={spacing.sm} justify="flex-end" style={styles.row}>
          {columns.map(({ title }) => (
            <Text key={title} variant="label" align="right" style={styles.value}>
              {title}
            </Text>
          ))}
        </Row>
      ) : null}
      {RECORD_KINDS.map((kind) => (
        <CountRow key={kind.key} kind={kind} columns={columns} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 7 },
  label: { flex: 1 },
  value: { width: "26%" },
});
