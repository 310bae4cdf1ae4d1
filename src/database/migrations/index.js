import { BUSINESS_SCHEMA } from "./initialSchema/business";
import { CONTRACTS_SCHEMA } from "./initialSchema/contracts";
import { ESTIMATES_SCHEMA } from "./initialSchema/estimates";
import { FILES_SCHEMA } from "./initialSchema/files";
import { INVOICES_SCHEMA } from "./initialSchema/invoices";
import { LIBRARY_SCHEMA } from "./initialSchema/library";
import { MEASUREMENTS_SCHEMA } from "./initialSchema/measurements";
import { MEDIA_SCHEMA } from "./initialSchema/media";
import { SEARCH_SCHEMA } from "./initialSchema/search";
import { STATUS_TOTALS_SCHEMA } from "./initialSchema/statusTotals";

const INITIAL_SCHEMA = [
  FILES_SCHEMA,
  BUSINESS_SCHEMA,
  LIBRARY_SCHEMA,
  MEASUREMENTS_SCHEMA,
  ESTIMATES_SCHEMA,
  MEDIA_SCHEMA,
  CONTRACTS_SCHEMA,
  INVOICES_SCHEMA,
  SEARCH_SCHEMA,
  STATUS_TOTALS_SCHEMA,
].join("\n");

// Append only: a released migration never changes, because stored data and backups depend on it.
export const MIGRATIONS = [INITIAL_SCHEMA];
