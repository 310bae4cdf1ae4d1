import { CalculatorScreen } from "../../screens/calculator/CalculatorScreen";
import { MeasurementFormScreen } from "../../screens/measure/form/MeasurementFormScreen";
import { WalkScreen } from "../../screens/measure/walk/WalkScreen";
import { FORM_OPTIONS, NO_SWIPE_BACK_OPTIONS } from "../screenOptions";

export const measureRoutes = {
  screens: [
    { name: "MeasurementForm", getComponent: () => MeasurementFormScreen, options: FORM_OPTIONS },
    { name: "Walk", getComponent: () => WalkScreen, options: { ...FORM_OPTIONS, ...NO_SWIPE_BACK_OPTIONS } },
    { name: "Calculator", getComponent: () => CalculatorScreen, options: FORM_OPTIONS },
  ],
};
