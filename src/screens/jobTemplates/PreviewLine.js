import { StyleSheet } from "react-native";

import { Badge, Button, CheckboxRow, ListRow, Row, Text } from "../../components";
import { getLineBasis } from "../../domain/jobTemplates/templateLines";
import { getLibraryItemTitle } from "../../domain/library/libraryItem";
import { formatLineQuantity, formatLineRate } from "../../domain/lineItems/lineItem";
import { calculateLineAmount } from "../../domain/pricing/calculateTotals";
import { spacing, tones } from "../../theme";
import { formatMoney } from "../../utils/money";
import { useSwapMenu } from "../library/useSwapMenu";

const MISSING_BASIS_MESSAGES = { area: "Needs an area", length: "Needs a length, or an area with its edge measured" };

const LEFT_OUT_BADGE = <Badge label="Left out" tone="neutral" />;

function LineAmount({ lineItem }) {
  if (lineItem.unitPriceCents === null) return <Badge label="No price" tone="amber" />;
  return (
    <Text variant="row" isTabular>
      {formatMoney(calculateLineAmount(lineItem))}
    </Text>
  );
}

function SwapButton({ libraryItem, onSwap }) {
  const showSwapMenu = useSwapMenu();
  return (
    <Button
      title="Swap"
      label={`Swap ${getLibraryItemTitle(libraryItem)}`}
      variant="plain"
      size="small"
      style={styles.swap}
      onPress={() => showSwapMenu(libraryItem, onSwap)}
    />
  );
}

/** `lineItem` is null when the chosen measurements give `line` no quantity. */
export function PreviewLine({ line, lineItem, isIncluded, onToggle, onSwap }) {
  const title = getLibraryItemTitle(line.libraryItem);
  if (!lineItem) {
    return <ListRow title={title} subtitle={MISSING_BASIS_MESSAGES[getLineBasis(line)]} right={LEFT_OUT_BADGE} />;
  }

  // A quantity taken straight from the measurement has no formula beyond itself.
  const formulaNote =
    lineItem.formulaNote === formatLineQuantity(lineItem) ? `${lineItem.formulaNote} measured` : lineItem.formulaNote;
  const isSwappable = line.libraryItem.material !== null;
  return (
    <>
      <CheckboxRow
        title={title}
        subtitle={formatLineRate(lineItem)}
        value={isIncluded}
        onChange={onToggle}
        right={isIncluded ? <LineAmount lineItem={lineItem} /> : LEFT_OUT_BADGE}
      />
      {isIncluded && (formulaNote || isSwappable) ? (
        <Row gap={0} style={styles.details}>
          <Text variant="caption" color={tones.green.text} style={styles.formula}>
            {formulaNote}
          </Text>
          {isSwappable ? <SwapButton libraryItem={line.libraryItem} onSwap={onSwap} /> : null}
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -spacing.sm, paddingLeft: 56, paddingRight: spacing.lg, paddingBottom: spacing.md },
  formula: { flex: 1 },
  swap: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
