import { EstimateDetailScreen } from "../../screens/estimates/EstimateDetailScreen";
import { EstimateListScreen } from "../../screens/estimates/EstimateListScreen";
import { OrderListScreen } from "../../screens/estimates/OrderListScreen";

export const estimateRoutes = {
  tab: { name: "Estimates", getComponent: () => EstimateListScreen },
  screens: [
    { name: "EstimateDetail", getComponent: () => EstimateDetailScreen },
    { name: "OrderList", getComponent: () => OrderListScreen },
  ],
};
