import { CustomerDetailScreen } from "../../screens/customers/CustomerDetailScreen";
import { CustomerFormScreen } from "../../screens/customers/CustomerFormScreen";
import { CustomerListScreen } from "../../screens/customers/CustomerListScreen";
import { CustomerPickerScreen } from "../../screens/customers/CustomerPickerScreen";
import { FORM_OPTIONS } from "../screenOptions";

export const customerRoutes = {
  screens: [
    { name: "CustomerList", getComponent: () => CustomerListScreen },
    { name: "CustomerDetail", getComponent: () => CustomerDetailScreen },
    { name: "CustomerForm", getComponent: () => CustomerFormScreen, options: FORM_OPTIONS },
    { name: "CustomerPicker", getComponent: () => CustomerPickerScreen, options: FORM_OPTIONS },
  ],
};
