import { useNavigation } from "@react-navigation/native";

import { CardList, ListRow } from "../../../components";
import { EXTRA_FEE_LABELS } from "../../../domain/lineItems/extraFee";
import { useWordLocalizer } from "../../../state/useWordLocalizer";
import { formatMoney } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { OptionBadge } from "../options/OptionBadge";
import { FEE_APPEARANCE } from "./feeAppearance";

/** A fee that belongs to one of `optionGroups` is marked as optional. */
export function ExtraFeeList({ estimate, extraFees, optionGroups = [] }) {
  const navigation = useNavigation();
  const localize = useWordLocalizer(estimate.currency);
  if (extraFees.length === 0) return null;

  function renderFee({ id, kind, description, amountCents, optionGroupId }) {
    const optionGroup = optionGroups.find((group) => group.id === optionGroupId);
    return (
      <ListRow
        key={id}
        icon={FEE_APPEARANCE[kind].icon}
        iconColor={FEE_APPEARANCE[kind].color}
        title={localize(EXTRA_FEE_LABELS[kind])}
        titleAccessory={optionGroup && <OptionBadge isAccepted={optionGroup.isAccepted} />}
        subtitle={joinDetails([description, optionGroup?.name && `With ${optionGroup.name}`])}
        value={formatMoney(amountCents)}
        onPress={() => navigation.navigate("ExtraFeeForm", { estimateId: estimate.id, extraFeeId: id })}
      />
    );
  }

  return <CardList>{extraFees.map(renderFee)}</CardList>;
}
