import { backupRoutes } from "./routes/backupRoutes";
import { contractRoutes } from "./routes/contractRoutes";
import { customerRoutes } from "./routes/customerRoutes";
import { documentRoutes } from "./routes/documentRoutes";
import { editorRoutes } from "./routes/editorRoutes";
import { estimateRoutes } from "./routes/estimateRoutes";
import { invoiceRoutes } from "./routes/invoiceRoutes";
import { libraryRoutes } from "./routes/libraryRoutes";
import { measureRoutes } from "./routes/measureRoutes";
import { mediaRoutes } from "./routes/mediaRoutes";
import { moreRoutes } from "./routes/moreRoutes";
import { presentRoutes } from "./routes/presentRoutes";
import { reminderRoutes } from "./routes/reminderRoutes";
import { reportRoutes } from "./routes/reportRoutes";
import { templateRoutes } from "./routes/templateRoutes";

/**
 * Each entry is `{ screens, tab?, Listener? }`. A `Listener` renders nothing and is mounted once Setup is done.
 * Screens are given by `getComponent`, so that with inline requires (metro.config.js) each loads when it first opens.
 */
export const FEATURE_ROUTES = [
  backupRoutes,
  contractRoutes,
  customerRoutes,
  documentRoutes,
  editorRoutes,
  estimateRoutes,
  invoiceRoutes,
  libraryRoutes,
  measureRoutes,
  mediaRoutes,
  moreRoutes,
  presentRoutes,
  reminderRoutes,
  reportRoutes,
  templateRoutes,
];
