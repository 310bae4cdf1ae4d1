import { Avatar, ListRow } from "../../components";

export function CustomerRow({ customer, onPress }) {
  return (
    <ListRow
      title={customer.name}
      subtitle={customer.siteAddress || customer.phone || customer.email}
      left={<Avatar name={customer.name} size={44} />}
      hasChevron
      onPress={onPress}
    />
  );
}
