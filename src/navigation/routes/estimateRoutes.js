import { EstimateDetailScreen } from "../../screens/estimates/EstimateDetailScreen";
import { EstimateListScreen } from "../../screens/estimates/EstimateListScreen";
import { OrderListScreen } from "../../screens/estimates/OrderListScreen";

export const estimateRoutes = {
  tab: { name: "Estimates", component: EstimateListScreen },
  screens: [
    { name: "EstimateDetail", component: EstimateDetailScreen },
    { name: "OrderList", component: OrderListScreen },
  ],
};
