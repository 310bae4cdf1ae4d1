import { ReportsScreen } from "../../screens/reports/ReportsScreen";

export const reportRoutes = { screens: [{ name: "Reports", getComponent: () => ReportsScreen }] };
