import { jobTemplatesTable } from "../tables";

export function findJobTemplates(handle, unitSystem) {
  return jobTemplatesTable.findAll(handle, "WHERE unitSystem = ? ORDER BY sortIndex, name COLLATE NOCASE", [
    unitSystem,
  ]);
}
