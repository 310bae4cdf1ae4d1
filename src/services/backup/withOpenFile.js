/** Runs `callback(file)` on an opened reader or writer, and closes it whatever happens. */
export async function withOpenFile(filePromise, callback) {
  const file = await filePromise;
  try {
    return await callback(file);
  } finally {
    await file.close();
  }
}
