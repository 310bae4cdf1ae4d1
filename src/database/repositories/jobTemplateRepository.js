import { jobTemplatesTable } from "../tables/libraryTables";

export function findJobTemplates(handle, unitSystem) {
  return jobTemplatesTable.findAll(handle, "WHERE unitSystem = ? ORDER BY sortIndex, name COLLATE NOCASE", [
    unitSystem,
  ]);
}
