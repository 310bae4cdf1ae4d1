import { EstimateEditorScreen } from "../../screens/editor/EstimateEditorScreen";
import { EstimateTotalsScreen } from "../../screens/editor/EstimateTotalsScreen";
import { EstimateTaxesScreen } from "../../screens/editor/extras/EstimateTaxesScreen";
import { ExtraFeeFormScreen } from "../../screens/editor/extras/ExtraFeeFormScreen";
import { FormRecovery } from "../../screens/editor/FormRecovery";
import { LineItemFormScreen } from "../../screens/editor/lines/LineItemFormScreen";
import { OptionGroupScreen } from "../../screens/editor/options/OptionGroupScreen";
import { FORM_OPTIONS } from "../screenOptions";

export const editorRoutes = {
  screens: [
    { name: "EstimateEditor", getComponent: () => EstimateEditorScreen },
    { name: "EstimateTotals", getComponent: () => EstimateTotalsScreen, options: FORM_OPTIONS },
    { name: "EstimateTaxes", getComponent: () => EstimateTaxesScreen, options: FORM_OPTIONS },
    { name: "LineItemForm", getComponent: () => LineItemFormScreen, options: FORM_OPTIONS },
    { name: "ExtraFeeForm", getComponent: () => ExtraFeeFormScreen, options: FORM_OPTIONS },
    { name: "OptionGroup", getComponent: () => OptionGroupScreen },
  ],
  Listener: FormRecovery,
};
