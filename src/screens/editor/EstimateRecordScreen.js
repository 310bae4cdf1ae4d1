import { useRoute } from "@react-navigation/native";

import { QueryScreen } from "../../components";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { useServiceQuery } from "../../state/useServiceQuery";

/** Calls `children` with the record of the route's `estimateId`. `screenProps` style the loading and error states. */
export function EstimateRecordScreen({ children, ...screenProps }) {
  const query = useServiceQuery(getEstimateRecord, { estimateId: useRoute().params.estimateId });
  return (
    <QueryScreen query={query} {...screenProps}>
      {children}
    </QueryScreen>
  );
}
