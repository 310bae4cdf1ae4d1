import { ContractDetailScreen } from "../../screens/contracts/ContractDetailScreen";
import { ContractFormScreen } from "../../screens/contracts/ContractFormScreen";
import { ContractListScreen } from "../../screens/contracts/ContractListScreen";
import { UndecidedVisitsScreen } from "../../screens/contracts/UndecidedVisitsScreen";
import { VisitFormScreen } from "../../screens/contracts/VisitFormScreen";
import { FORM_OPTIONS } from "../screenOptions";

export const contractRoutes = {
  tab: { name: "Contracts", getComponent: () => ContractListScreen },
  screens: [
    { name: "ContractDetail", getComponent: () => ContractDetailScreen },
    { name: "ContractForm", getComponent: () => ContractFormScreen, options: FORM_OPTIONS },
    { name: "VisitForm", getComponent: () => VisitFormScreen, options: FORM_OPTIONS },
    { name: "UndecidedVisits", getComponent: () => UndecidedVisitsScreen },
  ],
};
