import { EmptyState } from "../../components";

const STATUS_TEXTS = {
  draft: { title: "No drafts", message: "A new estimate stays here until you send it or it is signed." },
  sent: { title: "Nothing waiting", message: "Share an estimate and mark it sent to keep track of it here." },
  accepted: { title: "No jobs won yet", message: "Present an estimate and have your customer sign it on the spot." },
  declined: { title: "Nothing declined", message: "Estimates that customers turn down are kept here." },
  expired: { title: "Nothing expired", message: "A sent estimate moves here after its valid-until date." },
};

export function EstimateListEmptyState({ status, searchText, hasEstimates, onCreate, onClearSearch }) {
  if (searchText !== "") {
    return (
      <EmptyState
        illustration="search"
        title="No estimates found"
        message={`Nothing matches “${searchText}”. Try a customer’s name, a street or a quote number.`}
        secondaryAction={{ title: "Show all estimates", onPress: onClearSearch }}
      />
    );
  }
  if (hasEstimates) return <EmptyState illustration="estimates" {...STATUS_TEXTS[status]} />;
  return (
    <EmptyState
      illustration="estimates"
      title="No estimates yet"
      message="Measure a yard, price the job and get it signed before you leave."
      action={{ title: "New estimate", icon: "add", onPress: onCreate }}
    />
  );
}
