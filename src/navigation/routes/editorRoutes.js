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
    { name: "EstimateEditor", component: EstimateEditorScreen },
    { name: "EstimateTotals", component: EstimateTotalsScreen, options: FORM_OPTIONS },
    { name: "EstimateTaxes", component: EstimateTaxesScreen, options: FORM_OPTIONS },
    { name: "LineItemForm", component: LineItemFormScreen, options: FORM_OPTIONS },
    { name: "ExtraFeeForm", component: ExtraFeeFormScreen, options: FORM_OPTIONS },
    { name: "OptionGroup", component: OptionGroupScreen },
  ],
  Listener: FormRecovery,
};
