import { useNavigation } from "@react-navigation/native";

import { Notice } from "../../../components";

export function UnpricedNotice({ record }) {
  const navigation = useNavigation();
  const count = record.totals.unpricedLineCount;
  if (count === 0) return null;

  function openFirstUnpricedLine() {
    const { id } = record.lineItems.find((lineItem) => lineItem.unitPriceCents === null);
    navigation.navigate("LineItemForm", { estimateId: record.estimate.id, lineItemId: id });
  }

  return (
    <Notice
      tone="amber"
      icon="pricetag"
      message={`${count === 1 ? "1 line needs" : `${count} lines need`} a price before you can present or send this.`}
      action={{ title: "Set price", onPress: openFirstUnpricedLine }}
    />
  );
}
