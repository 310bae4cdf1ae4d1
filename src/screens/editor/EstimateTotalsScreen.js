import {
  AmountCard,
  Card,
  CardList,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  SectionHeader,
  SummaryCard,
  Text,
  ValueRow,
} from "../../components";
import { formatLineName, formatLineRate } from "../../domain/lineItems/lineItem";
import { calculateEstimateMargin } from "../../domain/lineItems/margin";
import { listTotalRows } from "../../domain/pricing/listTotalRows";
import { localizeWords } from "../../domain/regionalWords";
import { colors } from "../../theme";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";
import { EstimateRecordScreen } from "./EstimateRecordScreen";
import { UnpricedNotice } from "./lines/UnpricedNotice";
import { ProportionBar } from "./ProportionBar";

const MAX_UNCOSTED_ROW_COUNT = 20;

function TotalsCards({ record: { estimate, totals } }) {
  const costRows = [
    { key: "materials", label: "Materials", amountCents: totals.materialsCents, color: colors.amber },
    {
      key: "labor",
      label: localizeWords("Labor", estimate.currency),
      amountCents: totals.laborCents,
      color: colors.blue,
    },
    ...(totals.extraFeesCents > 0
      ? [{ key: "fees", label: "Fees", amountCents: totals.extraFeesCents, color: colors.indigo }]
      : []),
  ];
  const rows = [...costRows, ...listTotalRows(estimate, totals).filter(({ key }) => key !== "subtotal")];
  return (
    <>
      <AmountCard caption="The customer pays" amount={formatMoney(totals.totalCents)}>
        <ProportionBar shares={costRows} />
      </AmountCard>
      <Card>
        {rows.map(({ key, label, amountCents }) => (
          <ValueRow key={key} label={label} value={formatMoney(amountCents)} />
        ))}
        <ValueRow label="Total" value={formatMoney(totals.totalCents)} isStrong />
        {totals.depositCents > 0 ? <ValueRow label="Deposit" value={formatMoney(totals.depositCents)} /> : null}
      </Card>
    </>
  );
}

function MarginCard({ margin }) {
  const { marginCents, marginPercent, costCents, costedLineCount } = margin;
  if (costedLineCount === 0) {
    return <Notice icon="trending-up" message="Give a line your cost to see what you make on this job." />;
  }
  return (
    <SummaryCard
      caption={marginCents < 0 ? "You lose" : "You keep"}
      figures={[formatMoney(Math.abs(marginCents))]}
      icon={marginCents < 0 ? "trending-down" : "trending-up"}
      color={marginCents < 0 ? "red" : "green"}
    >
      {marginPercent > 0 ? (
        <ProgressBar label="Share of the price that you keep" fraction={marginPercent / 100} />
      ) : null}
      {marginPercent === null ? null : <ValueRow label="Margin" value={`${marginPercent}%`} />}
      <ValueRow label="Your cost" value={formatMoney(costCents)} />
      <Text variant="caption">
        From {formatCount(costedLineCount, "line")} with a cost, after any discount. Fees, fuel and tax are left out.
      </Text>
    </SummaryCard>
  );
}

function UncostedLines({ lineItems, onOpenLine }) {
  const hiddenCount = lineItems.length - MAX_UNCOSTED_ROW_COUNT;
  return (
    <>
      <SectionHeader title="No cost yet" value={formatCount(lineItems.length, "line")} />
      <CardList>
        {lineItems.slice(0, MAX_UNCOSTED_ROW_COUNT).map((lineItem) => (
          <ListRow
            key={lineItem.id}
            title={formatLineName(lineItem)}
            subtitle={formatLineRate(lineItem)}
            hasChevron
            onPress={() => onOpenLine(lineItem.id)}
          />
        ))}
      </CardList>
      {hiddenCount > 0 ? (
        <Text variant="caption">{formatCount(hiddenCount, "more line")} will follow these.</Text>
      ) : null}
    </>
  );
}

function EstimateTotals({ record, navigation }) {
  const margin = calculateEstimateMargin(record);
  const openLine = (lineItemId) => navigation.navigate("LineItemForm", { estimateId: record.estimate.id, lineItemId });
  return (
    <Screen title="Breakdown" subtitle={record.customer.name} header="close">
      <UnpricedNotice record={record} />
      <TotalsCards record={record} />
      <SectionHeader title="Your margin, never shown to customers" icon="eye-off-outline" iconColor="textSecondary" />
      <MarginCard margin={margin} />
      {margin.uncostedLines.length > 0 ? (
        <UncostedLines lineItems={margin.uncostedLines} onOpenLine={openLine} />
      ) : null}
    </Screen>
  );
}

export function EstimateTotalsScreen({ navigation }) {
  return (
    <EstimateRecordScreen title="Breakdown" header="close">
      {(record) => <EstimateTotals record={record} navigation={navigation} />}
    </EstimateRecordScreen>
  );
}
