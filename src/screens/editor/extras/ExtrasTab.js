import { useNavigation } from "@react-navigation/native";

import { ActionTile, ActionTileRow, CardList, ListRow, ScreenScroll, SectionHeader } from "../../../components";
import { EXTRA_FEE_LABELS } from "../../../domain/lineItems/extraFee";
import { formatTaxLabel } from "../../../domain/pricing/listTotalRows";
import { useWordLocalizer } from "../../../state/useWordLocalizer";
import { formatMoney } from "../../../utils/money";
import { AmountRuleFields } from "../AmountRuleFields";
import { useEstimateEditing } from "../useEstimateEditing";
import { DiscountFields } from "./DiscountFields";
import { ExtraFeeList } from "./ExtraFeeList";
import { FEE_APPEARANCE } from "./feeAppearance";

function TaxList({ record: { estimate, totals }, onEdit }) {
  if (estimate.taxes.length === 0) {
    return (
      <CardList>
        <ListRow title="No tax" subtitle="Add one for this estimate" hasChevron onPress={onEdit} />
      </CardList>
    );
  }
  return (
    <CardList>
      {estimate.taxes.map((tax, index) => (
        <ListRow
          key={index}
          title={formatTaxLabel(tax, estimate.currency)}
          subtitle={tax.includesFees ? "Also on fees and fuel" : "Not on fees or fuel"}
          value={formatMoney(totals.taxes[index].amountCents)}
          hasChevron
          onPress={onEdit}
        />
      ))}
    </CardList>
  );
}

export function ExtrasTab({ record }) {
  const navigation = useNavigation();
  const { estimate, extraFees, optionGroups, totals } = record;
  const estimateId = estimate.id;
  const { updateDetails } = useEstimateEditing(estimateId);
  const localize = useWordLocalizer(estimate.currency);
  const editTaxes = () => navigation.navigate("EstimateTaxes", { estimateId });

  return (
    <ScreenScroll>
      <SectionHeader
        icon="add-circle"
        iconColor="blue"
        title={extraFees.length > 0 ? "Fees" : "Add a fee"}
        value={extraFees.length > 0 ? formatMoney(totals.extraFeesCents) : null}
      />
      <ActionTileRow>
        {Object.entries(FEE_APPEARANCE).map(([kind, { label, icon, color }]) => (
          <ActionTile
            key={kind}
            title={localize(label)}
            label={`Add ${localize(EXTRA_FEE_LABELS[kind]).toLowerCase()}`}
            icon={icon}
            color={color}
            onPress={() => navigation.navigate("ExtraFeeForm", { estimateId, kind })}
          />
        ))}
      </ActionTileRow>
      <ExtraFeeList estimate={estimate} extraFees={extraFees} optionGroups={optionGroups} />
      <AmountRuleFields
        title="Fuel surcharge"
        icon="speedometer"
        iconColor="amber"
        labels={{ fixed: "Amount", percent: localize("Percent of materials and labor") }}
        rule={estimate.fuel}
        amountCents={totals.fuelCents}
        onSave={(fuel) => updateDetails({ fuel })}
      />
      <DiscountFields record={record} />
      <SectionHeader
        title="Tax"
        icon="calculator"
        iconColor="indigo"
        action={{ title: "Edit", label: "Edit tax", onPress: editTaxes }}
      />
      <TaxList record={record} onEdit={editTaxes} />
    </ScreenScroll>
  );
}
