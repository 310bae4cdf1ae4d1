import { DocumentPreviewScreen } from "../../screens/documents/DocumentPreviewScreen";

export const documentRoutes = { screens: [{ name: "DocumentPreview", getComponent: () => DocumentPreviewScreen }] };
