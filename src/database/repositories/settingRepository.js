export async function getSetting(handle, key, defaultValue = null) {
  const row = await handle.getFirst("SELECT value FROM settings WHERE key = ?", [key]);
  return row ? JSON.parse(row.value) : defaultValue;
}

export async function putSetting(handle, key, value) {
  await handle.run(
    `INSERT INTO settings (key, value) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
    [key, JSON.stringify(value)],
  );
}
