/** Opens the browser's file dialog, and resolves to [{ name, bytes }]. */
export async function chooseFiles({ accept, isMultiple }) {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple: isMultiple });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const toPickedFile = async (file) => ({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  return Promise.all([...input.files].map(toPickedFile));
}

/** Downloads the file. A printed document holds its HTML, so it opens in a tab, where the browser can print it. */
export async function openFile(files, uri) {
  const fileName = decodeURIComponent(uri.split("/").at(-1));
  const isPrinted = fileName.endsWith(".pdf");
  const blob = new Blob([await files.readBytes(uri)], { type: isPrinted ? "text/html;charset=utf-8" : "" });
  const linkOptions = isPrinted ? { target: "_blank" } : { download: fileName };
  Object.assign(document.createElement("a"), { href: URL.createObjectURL(blob), ...linkOptions }).click();
}
