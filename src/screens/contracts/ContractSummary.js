import { useNavigation } from "@react-navigation/native";

import { AmountCard, Button, Card, CardList, ListRow, Row, SwitchRow, ValueRow } from "../../components";
import { BILLING_LABELS, describeCharge, getContractBadge } from "../../domain/contracts/contractStatus";
import { describeSchedule } from "../../domain/contracts/schedule";
import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";

function describeDates({ startDate, endDate, currency }) {
  const startText = formatDate(startDate, currency);
  return endDate ? `${startText} to ${formatDate(endDate, currency)}` : `From ${startText}, no end date`;
}

function UnbilledChargeCard({ charge, actions }) {
  return (
    <Card>
      <ValueRow label={`Not billed yet: ${describeCharge(charge)}`} value={formatMoney(charge.amountCents)} isStrong />
      <Row isEven>
        {charge.periodMonth && (
          <Button
            title="Don’t bill"
            variant="neutral"
            size="small"
            onPress={() => actions.waiveMonth(charge.periodMonth)}
          />
        )}
        <Button title="Bill now" variant="tinted" size="small" onPress={() => actions.billCharges([charge])} />
      </Row>
    </Card>
  );
}

export function ContractSummary({ record: { contract, unbilledCharges }, actions, currentDate }) {
  const navigation = useNavigation();
  const { amountCents, billing, lineItems, taxes, isActive } = contract;
  return (
    <>
      <AmountCard
        caption={`Price ${BILLING_LABELS[billing]}${taxes.length > 0 ? ", before tax" : ""}`}
        amount={formatMoney(amountCents)}
        badge={getContractBadge(contract, currentDate)}
      >
        {lineItems.length > 1 &&
          lineItems.map((line, index) => (
            <ValueRow key={index} label={line.description} value={formatMoney(line.unitPriceCents)} />
          ))}
      </AmountCard>
      <CardList>
        <ListRow
          icon="calendar-outline"
          iconColor="blue"
          title={describeSchedule(contract.schedule)}
          subtitle={describeDates(contract)}
          hasChevron
          onPress={() => navigation.navigate("ContractForm", { contractId: contract.id })}
        />
        <SwitchRow
          icon="repeat"
          title="Active"
          subtitle={isActive ? "Invoiced after each month ends" : "No new visits or invoices"}
          value={isActive}
          onChange={actions.setActive}
        />
      </CardList>
      {unbilledCharges.map((charge) => (
        <UnbilledChargeCard key={charge.periodMonth ?? "visits"} charge={charge} actions={actions} />
      ))}
    </>
  );
}
