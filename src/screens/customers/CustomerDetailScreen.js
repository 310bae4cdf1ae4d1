import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Badge,
  Button,
  Card,
  EmptyState,
  Icon,
  IconButton,
  ListRow,
  Notice,
  PagedList,
  QueryScreen,
  Row,
  Screen,
  SectionHeader,
  Text,
} from "../../components";
import { getCustomerRecord } from "../../services/customers/getCustomerRecord";
import { useCurrentDate } from "../../state/useCurrentDate";
import { useServiceQuery } from "../../state/useServiceQuery";
import { spacing } from "../../theme";
import { formatMoney } from "../../utils/money";
import { ContactActions } from "./ContactActions";
import { listHistoryItems } from "./historyItems";
import { useCustomerActions } from "./useCustomerActions";

const MAX_LARGE_NAME_LENGTH = 28;
const DETAIL_ICONS = {
  siteAddress: "location-outline",
  phone: "call-outline",
  email: "mail-outline",
  notes: "reader-outline",
};

function ContactCard({ customer }) {
  const details = Object.entries(DETAIL_ICONS).filter(([name]) => customer[name]);
  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={customer.name} size={56} />
        <Text variant={customer.name.length > MAX_LARGE_NAME_LENGTH ? "heading" : "amount"} style={styles.flexible}>
          {customer.name}
        </Text>
      </Row>
      {details.map(([name, icon]) => (
        <Row key={name} align="flex-start" gap={10}>
          <Icon name={icon} size={19} color="textSecondary" />
          <Text selectable variant="subhead" style={styles.flexible}>
            {customer[name]}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

function HistoryRow({ item }) {
  const navigation = useNavigation();
  if (item.heading) return <SectionHeader title={item.heading} value={item.summary} />;
  return (
    <ListRow
      title={item.title}
      subtitle={item.subtitle}
      value={formatMoney(item.amountCents)}
      valueCaption={<Badge {...item.badge} />}
      onPress={() => navigation.push(item.routeName, item.routeParams)}
    />
  );
}

function CustomerDetail({ record }) {
  const { customer } = record;
  const currentDate = useCurrentDate();
  const { editCustomer, unarchiveCustomer, startEstimate, openMenu } = useCustomerActions(record);

  const header = (
    <>
      {customer.isArchived ? (
        <Notice
          tone="amber"
          icon="archive"
          message="Archived. They aren’t offered for new work, and their records are kept."
        />
      ) : null}
      <ContactCard customer={customer} />
      <ContactActions customer={customer} onEdit={editCustomer} />
    </>
  );

  return (
    <Screen
      title="Customer"
      layout="list"
      headerRight={
        <>
          <IconButton icon="create-outline" label="Edit" onPress={editCustomer} />
          <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />
        </>
      }
      bottomBar={
        customer.isArchived ? (
          <Button title="Unarchive" icon="arrow-undo" onPress={unarchiveCustomer} />
        ) : (
          <Button title="New estimate" icon="add" onPress={startEstimate} />
        )
      }
    >
      <PagedList
        query={{ items: listHistoryItems(record, currentDate) }}
        header={header}
        isHeaderItem={(item) => Boolean(item.heading)}
        renderRow={(item) => <HistoryRow item={item} />}
        empty={
          <EmptyState
            isCompact
            illustration="estimates"
            title="No work yet"
            message="Their estimates, invoices and contracts will collect here."
          />
        }
      />
    </Screen>
  );
}

export function CustomerDetailScreen({ route }) {
  const query = useServiceQuery(getCustomerRecord, { customerId: route.params.customerId });
  return (
    <QueryScreen query={query} title="Customer">
      {(record) => <CustomerDetail record={record} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  flexible: { flex: 1 },
});
