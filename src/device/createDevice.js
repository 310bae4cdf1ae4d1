import { createDatabaseAdapter } from "./database";
import { createFilesAdapter } from "./files";
import { images } from "./images";
import { location } from "./location";
import { notifications } from "./notifications";
import { documentPicker, imagePicker } from "./pickers";
import { printing } from "./printing";
import { links, mail, sharing } from "./sharing";
import { appState, clock, ids, keepAwake } from "./system";
import { DatePicker } from "./views/DatePicker";
import { HtmlPreview } from "./views/HtmlPreview";
import { Pager } from "./views/Pager";

/** The adapters over a phone's native modules. `databaseName` and `filesRootName` select where data is stored. */
export function createDevice({ databaseName = "spadework.db", filesRootName } = {}) {
  return {
    appState,
    clock,
    database: createDatabaseAdapter(databaseName),
    documentPicker,
    files: createFilesAdapter(filesRootName),
    ids,
    imagePicker,
    images,
    keepAwake,
    links,
    location,
    mail,
    notifications,
    printing,
    sharing,
    views: { DatePicker, HtmlPreview, Pager },
  };
}
