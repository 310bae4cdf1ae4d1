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
  tab: { name: "Library", getComponent: () => LibraryScreen },
  screens: [
    { name: "LibraryItemForm", getComponent: () => LibraryItemFormScreen, options: FORM_OPTIONS },
    { name: "LibraryPicker", getComponent: () => LibraryPickerScreen, options: FORM_OPTIONS },
    { name: "LibraryImport", getComponent: () => LibraryImportScreen, options: FORM_OPTIONS },
    { name: "PriceEntry", getComponent: () => PriceEntryScreen, options: FORM_OPTIONS },
    { name: "AdjustPrices", getComponent: () => AdjustPricesScreen, options: FORM_OPTIONS },
    { name: "AddTrade", getComponent: () => AddTradeScreen, options: FORM_OPTIONS },
    { name: "TemplatePicker", getComponent: () => TemplatePickerScreen, options: FORM_OPTIONS },
    { name: "TemplatePreview", getComponent: () => TemplatePreviewScreen },
    { name: "TemplateList", getComponent: () => TemplateListScreen },
    { name: "TemplateEditor", getComponent: () => TemplateEditorScreen },
    { name: "TemplateItemPicker", getComponent: () => TemplateItemPickerScreen, options: FORM_OPTIONS },
    { name: "TemplateLineForm", getComponent: () => TemplateLineFormScreen, options: FORM_OPTIONS },
    { name: "SaveTemplate", getComponent: () => SaveTemplateScreen, options: FORM_OPTIONS },
  ],
};
