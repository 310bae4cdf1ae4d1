import { Button, EmptyState, ListRow, Notice, PagedList, QueryScreen, Screen } from "../../components";
import { formatOrderList } from "../../domain/orderList/buildOrderList";
import { getOrderList } from "../../services/estimates/getOrderList";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { sectionStyles } from "../../theme";

const TITLE = "Order list";

function renderItemRow({ section, name, packagingText, quantityText }) {
  const { icon, color } = sectionStyles[section];
  return <ListRow icon={icon} iconColor={color} title={name} subtitle={packagingText} value={quantityText} />;
}

function OrderList({ orderList }) {
  const { sharing } = useDevice();
  const { items, quoteNumber, customerName, siteAddress } = orderList;
  const hasItems = items.length > 0;
  const shareList = () => sharing.shareText({ title: `${TITLE} ${quoteNumber}`, text: formatOrderList(orderList) });
  return (
    <Screen
      title={TITLE}
      subtitle={`${quoteNumber} · ${customerName}`}
      layout="list"
      bottomBar={hasItems ? <Button title="Share list" icon="share-outline" onPress={shareList} /> : null}
    >
      <PagedList
        query={{ items }}
        renderRow={renderItemRow}
        header={hasItems && siteAddress ? <Notice icon="location" message={`Deliver to ${siteAddress}`} /> : null}
        empty={
          <EmptyState
            illustration="lines"
            title="Nothing to order"
            message="Accepted lines classed as materials are listed here."
          />
        }
      />
    </Screen>
  );
}

export function OrderListScreen({ route }) {
  const query = useServiceQuery(getOrderList, { estimateId: route.params.estimateId });
  return (
    <QueryScreen query={query} title={TITLE}>
      {(orderList) => <OrderList orderList={orderList} />}
    </QueryScreen>
  );
}
