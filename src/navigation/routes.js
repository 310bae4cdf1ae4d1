import { BackupScreen } from "../screens/backup/BackupScreen";
import { RestoreScreen } from "../screens/backup/RestoreScreen";
import { CalculatorScreen } from "../screens/calculator/CalculatorScreen";
import { ContractDetailScreen } from "../screens/contracts/ContractDetailScreen";
import { ContractFormScreen } from "../screens/contracts/ContractFormScreen";
import { ContractListScreen } from "../screens/contracts/ContractListScreen";
import { UndecidedVisitsScreen } from "../screens/contracts/UndecidedVisitsScreen";
import { VisitFormScreen } from "../screens/contracts/VisitFormScreen";
import { CustomerDetailScreen } from "../screens/customers/CustomerDetailScreen";
import { CustomerFormScreen } from "../screens/customers/CustomerFormScreen";
import { CustomerListScreen } from "../screens/customers/CustomerListScreen";
import { CustomerPickerScreen } from "../screens/customers/CustomerPickerScreen";
import { DocumentPreviewScreen } from "../screens/documents/DocumentPreviewScreen";
import { EstimateEditorScreen } from "../screens/editor/EstimateEditorScreen";
import { EstimateTotalsScreen } from "../screens/editor/EstimateTotalsScreen";
import { EstimateTaxesScreen } from "../screens/editor/extras/EstimateTaxesScreen";
import { ExtraFeeFormScreen } from "../screens/editor/extras/ExtraFeeFormScreen";
import { LineItemFormScreen } from "../screens/editor/lines/LineItemFormScreen";
import { OptionGroupScreen } from "../screens/editor/options/OptionGroupScreen";
import { EstimateDetailScreen } from "../screens/estimates/EstimateDetailScreen";
import { EstimateListScreen } from "../screens/estimates/EstimateListScreen";
import { OrderListScreen } from "../screens/estimates/OrderListScreen";
import { HelpScreen } from "../screens/help/HelpScreen";
import { InvoiceDetailScreen } from "../screens/invoices/InvoiceDetailScreen";
import { InvoiceExportScreen } from "../screens/invoices/InvoiceExportScreen";
import { InvoiceListScreen } from "../screens/invoices/InvoiceListScreen";
import { PaymentFormScreen } from "../screens/invoices/PaymentFormScreen";
import { UnsentInvoicesScreen } from "../screens/invoices/UnsentInvoicesScreen";
import { SaveTemplateScreen } from "../screens/jobTemplates/SaveTemplateScreen";
import { TemplateEditorScreen } from "../screens/jobTemplates/TemplateEditorScreen";
import { TemplateItemPickerScreen } from "../screens/jobTemplates/TemplateItemPickerScreen";
import { TemplateLineFormScreen } from "../screens/jobTemplates/TemplateLineFormScreen";
import { TemplateListScreen } from "../screens/jobTemplates/TemplateListScreen";
import { TemplatePickerScreen } from "../screens/jobTemplates/TemplatePickerScreen";
import { TemplatePreviewScreen } from "../screens/jobTemplates/TemplatePreviewScreen";
import { AddTradeScreen } from "../screens/library/AddTradeScreen";
import { AdjustPricesScreen } from "../screens/library/AdjustPricesScreen";
import { LibraryImportScreen } from "../screens/library/LibraryImportScreen";
import { LibraryItemFormScreen } from "../screens/library/LibraryItemFormScreen";
import { LibraryPickerScreen } from "../screens/library/LibraryPickerScreen";
import { LibraryScreen } from "../screens/library/LibraryScreen";
import { PriceEntryScreen } from "../screens/library/PriceEntryScreen";
import { MeasurementFormScreen } from "../screens/measure/form/MeasurementFormScreen";
import { WalkScreen } from "../screens/measure/walk/WalkScreen";
import { PastWorkScreen } from "../screens/media/PastWorkScreen";
import { PhotoScreen } from "../screens/media/PhotoScreen";
import { SketchScreen } from "../screens/media/SketchScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { PresentScreen } from "../screens/present/PresentScreen";
import { SignScreen } from "../screens/present/SignScreen";
import { ReminderSettingsScreen } from "../screens/reminders/ReminderSettingsScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import { MaterialDefaultsScreen } from "../screens/settings/MaterialDefaultsScreen";
import { NumberingScreen } from "../screens/settings/NumberingScreen";
import { ProfileSectionScreen } from "../screens/settings/ProfileSectionScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";

// Forms are cards that slide up. A native modal would cover the dialogs, which are drawn over the navigator.
const FORM_OPTIONS = { animation: "slide_from_bottom", animationDuration: 280 };
const NO_SWIPE_BACK_OPTIONS = { gestureEnabled: false };
const NO_SWIPE_FORM_OPTIONS = { ...FORM_OPTIONS, ...NO_SWIPE_BACK_OPTIONS };

export const TAB_ROUTES = [
  { name: "Estimates", icon: "document-text", getComponent: () => EstimateListScreen },
  { name: "Invoices", icon: "receipt", getComponent: () => InvoiceListScreen },
  { name: "Contracts", icon: "calendar", getComponent: () => ContractListScreen },
  { name: "Library", icon: "pricetags", getComponent: () => LibraryScreen },
  { name: "More", icon: "grid", getComponent: () => MoreScreen },
];

/** With `getComponent` and inline requires (metro.config.js), each screen loads when it first opens. */
export const STACK_ROUTES = [
  { name: "Backup", getComponent: () => BackupScreen },
  { name: "Restore", getComponent: () => RestoreScreen },
  { name: "Calculator", getComponent: () => CalculatorScreen, options: FORM_OPTIONS },
  { name: "ContractDetail", getComponent: () => ContractDetailScreen },
  { name: "ContractForm", getComponent: () => ContractFormScreen, options: FORM_OPTIONS },
  { name: "VisitForm", getComponent: () => VisitFormScreen, options: FORM_OPTIONS },
  { name: "UndecidedVisits", getComponent: () => UndecidedVisitsScreen },
  { name: "CustomerList", getComponent: () => CustomerListScreen },
  { name: "CustomerDetail", getComponent: () => CustomerDetailScreen },
  { name: "CustomerForm", getComponent: () => CustomerFormScreen, options: FORM_OPTIONS },
  { name: "CustomerPicker", getComponent: () => CustomerPickerScreen, options: FORM_OPTIONS },
  { name: "DocumentPreview", getComponent: () => DocumentPreviewScreen },
  { name: "EstimateEditor", getComponent: () => EstimateEditorScreen },
  { name: "EstimateTotals", getComponent: () => EstimateTotalsScreen, options: FORM_OPTIONS },
  { name: "EstimateTaxes", getComponent: () => EstimateTaxesScreen, options: FORM_OPTIONS },
  { name: "LineItemForm", getComponent: () => LineItemFormScreen, options: FORM_OPTIONS },
  { name: "ExtraFeeForm", getComponent: () => ExtraFeeFormScreen, options: FORM_OPTIONS },
  { name: "OptionGroup", getComponent: () => OptionGroupScreen },
  { name: "EstimateDetail", getComponent: () => EstimateDetailScreen },
  { name: "OrderList", getComponent: () => OrderListScreen },
  { name: "Help", getComponent: () => HelpScreen },
  { name: "InvoiceDetail", getComponent: () => InvoiceDetailScreen },
  { name: "PaymentForm", getComponent: () => PaymentFormScreen, options: FORM_OPTIONS },
  { name: "UnsentInvoices", getComponent: () => UnsentInvoicesScreen },
  { name: "InvoiceExport", getComponent: () => InvoiceExportScreen },
  { name: "TemplatePicker", getComponent: () => TemplatePickerScreen, options: FORM_OPTIONS },
  { name: "TemplatePreview", getComponent: () => TemplatePreviewScreen },
  { name: "TemplateList", getComponent: () => TemplateListScreen },
  { name: "TemplateEditor", getComponent: () => TemplateEditorScreen },
  { name: "TemplateItemPicker", getComponent: () => TemplateItemPickerScreen, options: FORM_OPTIONS },
  { name: "TemplateLineForm", getComponent: () => TemplateLineFormScreen, options: FORM_OPTIONS },
  { name: "SaveTemplate", getComponent: () => SaveTemplateScreen, options: FORM_OPTIONS },
  { name: "LibraryItemForm", getComponent: () => LibraryItemFormScreen, options: FORM_OPTIONS },
  { name: "LibraryPicker", getComponent: () => LibraryPickerScreen, options: FORM_OPTIONS },
  { name: "LibraryImport", getComponent: () => LibraryImportScreen, options: FORM_OPTIONS },
  { name: "PriceEntry", getComponent: () => PriceEntryScreen, options: FORM_OPTIONS },
  { name: "AdjustPrices", getComponent: () => AdjustPricesScreen, options: FORM_OPTIONS },
  { name: "AddTrade", getComponent: () => AddTradeScreen, options: FORM_OPTIONS },
  { name: "MeasurementForm", getComponent: () => MeasurementFormScreen, options: FORM_OPTIONS },
  { name: "Walk", getComponent: () => WalkScreen, options: NO_SWIPE_FORM_OPTIONS },
  { name: "PastWork", getComponent: () => PastWorkScreen },
  { name: "Photo", getComponent: () => PhotoScreen },
  { name: "Sketch", getComponent: () => SketchScreen, options: NO_SWIPE_BACK_OPTIONS },
  { name: "Present", getComponent: () => PresentScreen, options: NO_SWIPE_FORM_OPTIONS },
  { name: "Sign", getComponent: () => SignScreen, options: NO_SWIPE_BACK_OPTIONS },
  { name: "ReminderSettings", getComponent: () => ReminderSettingsScreen },
  { name: "Reports", getComponent: () => ReportsScreen },
  { name: "Settings", getComponent: () => SettingsScreen },
  { name: "ProfileSection", getComponent: () => ProfileSectionScreen },
  { name: "Numbering", getComponent: () => NumberingScreen },
  { name: "MaterialDefaults", getComponent: () => MaterialDefaultsScreen },
];
