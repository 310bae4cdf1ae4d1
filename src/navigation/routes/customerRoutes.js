import { CustomerDetailScreen } from "../../screens/customers/CustomerDetailScreen";
import { CustomerFormScreen } from "../../screens/customers/CustomerFormScreen";
import { CustomerListScreen } from "../../screens/customers/CustomerListScreen";
import { CustomerPickerScreen } from "../../screens/customers/CustomerPickerScreen";
import { FORM_OPTIONS } from "../screenOptions";

export const customerRoutes = {
  screens: [
    { name: "CustomerList", component: CustomerListScreen },
    { name: "CustomerDetail", component: CustomerDetailScreen },
    { name: "CustomerForm", component: CustomerFormScreen, options: FORM_OPTIONS },
    { name: "CustomerPicker", component: CustomerPickerScreen, options: FORM_OPTIONS },
  ],
};
