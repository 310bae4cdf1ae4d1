/** Writes `csv` to the cache as `fileName`, which has no extension, and opens the share sheet. */
export async function shareCsv({ device: { files, sharing } }, { csv, fileName, dialogTitle }) {
  const uri = files.getCacheUri(`exports/${fileName}.csv`);
  await files.writeBytes(uri, new TextEncoder().encode(csv));
  await sharing.shareFile({ uri, mimeType: "text/csv", dialogTitle });
}
