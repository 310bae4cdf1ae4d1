import { findAllLibraryItems, upsertLibraryItems } from "../../database/repositories/libraryRepository";
import { parseLibraryCsv } from "../../domain/library/csv/parseLibraryCsv";
import { planLibraryImport } from "../../domain/library/csv/planLibraryImport";
import { assertCsvSize } from "../../domain/library/csv/readCsvTable";
import { serializeLibraryCsv } from "../../domain/library/csv/serializeLibraryCsv";
import { inferMaterial } from "../../domain/library/inferMaterial";
import { RuleError } from "../../utils/RuleError";
import { getCurrentDate } from "../clock";
import { shareCsv } from "../shareCsv";

export async function exportLibraryCsv(context) {
  const csv = serializeLibraryCsv(await context.database.runQuery(findAllLibraryItems));
  await shareCsv(context, {
    csv,
    fileName: `Price library ${getCurrentDate(context)}`,
    dialogTitle: "Export price library",
  });
}

/** Returns the plan of planLibraryImport for the file at `uri`, and changes nothing. */
export async function previewLibraryImport(context, { uri }) {
  const { files } = context.device;
  assertCsvSize(await files.getSize(uri));
  const parseResult = parseLibraryCsv(await files.readBytes(uri));
  const fileError = parseResult.errors.find((error) => error.lineNumber === null);
  if (fileError) throw new RuleError(`file at ${uri} is not a library CSV`, { userMessage: fileError.message });
  return planLibraryImport(parseResult, await context.database.runQuery(findAllLibraryItems));
}

export function applyLibraryImport(context, { plan }) {
  const items = [
    ...plan.newItems.map((item) => ({
      ...item,
      id: item.id ?? context.device.ids.createId(),
      material: inferMaterial(item),
    })),
    ...plan.changedItems.map(({ item, changes }) => ({ ...item, ...changes })),
  ];
  return context.database.runTransaction((handle) => upsertLibraryItems(handle, items));
}
