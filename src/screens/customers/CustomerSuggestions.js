import { memo } from "react";
import { useWatch } from "react-hook-form";

import { CardList, SectionHeader, Text } from "../../components";
import { suggestCustomers } from "../../services/customers/listCustomers";
import { useServiceQuery } from "../../state/useServiceQuery";
import { CustomerRow } from "./CustomerRow";

const SUGGESTION_LIMIT = 12;

const SuggestionRows = memo(function SuggestionRows({ customers, onSelect }) {
  return (
    <CardList>
      {customers.map((customer) => (
        <CustomerRow key={customer.id} customer={customer} onPress={() => onSelect(customer.id)} />
      ))}
    </CardList>
  );
});

/** The customers that match the form's name. `children` follow them once a new customer is being entered. */
export function CustomerSuggestions({ form, hasContactText, onSelect, children }) {
  const name = useWatch({ control: form.control, name: "name" });
  const query = useServiceQuery(suggestCustomers, { searchText: name, limit: SUGGESTION_LIMIT });
  const customers = query.data ?? [];
  const hasName = name.trim() !== "";
  const isEnteringCustomer = hasName || hasContactText || (!query.isPending && customers.length === 0);

  return (
    <>
      {customers.length > 0 ? (
        <>
          <SectionHeader title={hasName ? "Already a customer?" : "Recent customers"} />
          <SuggestionRows customers={customers} onSelect={onSelect} />
        </>
      ) : null}
      {customers.length === SUGGESTION_LIMIT ? (
        <Text variant="caption" align="center">
          Type more of the name to find the others.
        </Text>
      ) : null}
      {isEnteringCustomer ? children : null}
    </>
  );
}
