import { buildEstimateDocument } from "../../services/documents/buildEstimateDocument";

/** Route params cannot hold functions, so a document is named by its kind. */
export const DOCUMENT_BUILDERS = { estimate: buildEstimateDocument };
