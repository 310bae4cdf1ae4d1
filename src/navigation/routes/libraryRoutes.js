import { SaveTemplateScreen } from "../../screens/jobTemplates/SaveTemplateScreen";
import { TemplateEditorScreen } from "../../screens/jobTemplates/TemplateEditorScreen";
import { TemplateItemPickerScreen } from "../../screens/jobTemplates/TemplateItemPickerScreen";
import { TemplateLineFormScreen } from "../../screens/jobTemplates/TemplateLineFormScreen";
import { TemplateListScreen } from "../../screens/jobTemplates/TemplateListScreen";
import { TemplatePickerScreen } from "../../screens/jobTemplates/TemplatePickerScreen";
import { TemplatePreviewScreen } from "../../screens/jobTemplates/TemplatePreviewScreen";
import { AddTradeScreen } from "../../screens/library/AddTradeScreen";
import { AdjustPricesScreen } from "../../screens/library/AdjustPricesScreen";
import { LibraryImportScreen } from "../../screens/library/LibraryImportScreen";
import { LibraryItemFormScreen } from "../../screens/library/LibraryItemFormScreen";
import { LibraryPickerScreen } from "../../screens/library/LibraryPickerScreen";
import { LibraryScreen } from "../../screens/library/LibraryScreen";
import { PriceEntryScreen } from "../../screens/library/PriceEntryScreen";
import { FORM_OPTIONS } from "../screenOptions";

export const libraryRoutes = {
  tab: { name: "Library", component: LibraryScreen },
  screens: [
    { name: "LibraryItemForm", component: LibraryItemFormScreen, options: FORM_OPTIONS },
    { name: "LibraryPicker", component: LibraryPickerScreen, options: FORM_OPTIONS },
    { name: "LibraryImport", component: LibraryImportScreen, options: FORM_OPTIONS },
    { name: "PriceEntry", component: PriceEntryScreen, options: FORM_OPTIONS },
    { name: "AdjustPrices", component: AdjustPricesScreen, options: FORM_OPTIONS },
    { name: "AddTrade", component: AddTradeScreen, options: FORM_OPTIONS },
    { name: "TemplatePicker", component: TemplatePickerScreen, options: FORM_OPTIONS },
    { name: "TemplatePreview", component: TemplatePreviewScreen },
    { name: "TemplateList", component: TemplateListScreen },
    { name: "TemplateEditor", component: TemplateEditorScreen },
    { name: "TemplateItemPicker", component: TemplateItemPickerScreen, options: FORM_OPTIONS },
    { name: "TemplateLineForm", component: TemplateLineFormScreen, options: FORM_OPTIONS },
    { name: "SaveTemplate", component: SaveTemplateScreen, options: FORM_OPTIONS },
  ],
};
