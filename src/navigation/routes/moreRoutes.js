import { MoreScreen } from "../../screens/more/MoreScreen";

export const moreRoutes = {
  tab: { name: "More", component: MoreScreen },
  screens: [],
};
