import { createFakeDevice } from "../fakes/createFakeDevice";
import { ids } from "../fakes/ids";
import { FakeDatePicker, FakePager } from "../fakes/views";
import { createBrowserDatabase } from "./browserDatabase";
import { chooseFiles, openFile } from "./browserDialogs";
import { createBrowserFiles } from "./browserFiles";
import { BrowserHtmlPreview } from "./BrowserHtmlPreview";
import { createBrowserImages, measureImage } from "./browserImages";

/** With `isInteractive`, pickers open the browser's file dialog and shared files are downloaded. */
export async function createBrowserDevice({ databaseName, isInteractive, ...options }) {
  const handleExport = async (uri) => isInteractive && openFile(files, uri);
  const files = createBrowserFiles({ onExport: handleExport });

  return createFakeDevice(
    {
      ids,
      files,
      database: await createBrowserDatabase({ databaseName, files }),
      images: createBrowserImages({ files, ids }),
      views: { Pager: FakePager, DatePicker: FakeDatePicker, HtmlPreview: BrowserHtmlPreview },
    },
    {
      ...options,
      measureImage,
      onExport: handleExport,
      chooseFiles: isInteractive ? chooseFiles : undefined,
    },
  );
}
