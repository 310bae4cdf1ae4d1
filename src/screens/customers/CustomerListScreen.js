import { useState } from "react";
import { EmptyState, FloatingActionButton, PagedList, Screen, SearchField, SegmentedControl } from "../../components";
import { getCustomerSummary, listCustomers } from "../../services/customers/listCustomers";
import { usePagedServiceQuery, useServiceQuery } from "../../state/useServiceQuery";
import { CustomerRow } from "./CustomerRow";

export function CustomerListScreen({ navigation }) {
  const [searchText, setSearchText] = useState("");
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const { hasActive = false, hasArchived = false } = useServiceQuery(getCustomerSummary).data ?? {};
  const isArchived = isArchiveSelected && hasArchived;
  const query = usePagedServiceQuery(listCustomers, { searchText, isArchived });

  const hasCustomers = hasActive || hasArchived;
  const newCustomerAction = { title: "New customer", icon: "add", onPress: () => navigation.navigate("CustomerForm") };

  function renderEmptyState() {
    if (searchText.trim()) {
      return (
        <EmptyState
          illustration="search"
          title="No one matches"
          message="Try part of a name, street or phone number."
        />
      );
    }
    return (
      <EmptyState
        illustration="customers"
        title={hasCustomers ? "No active customers" : "No customers yet"}
        message="Add one now, or as you start their first estimate."
        action={hasCustomers ? undefined : newCustomerAction}
      />
    );
  }

  const toolbar = (
    <>
      <SearchField value={searchText} onChange={setSearchText} placeholder="Search name, street or phone" />
      {hasArchived ? (
        <SegmentedControl
          role="tab"
          label="Customers to show"
          options={[
            { value: false, label: "Active" },
            { value: true, label: "Archived" },
          ]}
          value={isArchived}
          onChange={setIsArchiveSelected}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      title="Customers"
      layout="list"
      toolbar={hasCustomers ? toolbar : null}
      floatingAction={hasCustomers ? <FloatingActionButton {...newCustomerAction} /> : null}
    >
      <PagedList
        query={query}
        empty={renderEmptyState()}
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => navigation.navigate("CustomerDetail", { customerId: customer.id })}
          />
        )}
      />
    </Screen>
  );
}
