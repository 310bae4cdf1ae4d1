import { Factory, SQLITE_OK } from "@journeyapps/wa-sqlite";
import createModule from "@journeyapps/wa-sqlite/dist/wa-sqlite.mjs";
import wasmUrl from "@journeyapps/wa-sqlite/dist/wa-sqlite.wasm";
import { AccessHandlePoolVFS } from "@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js";

const OPFS_DIRECTORY = "spadework-databases";
const SQLITE_DESERIALIZE_FREEONCLOSE = 1;
const SQLITE_DESERIALIZE_RESIZEABLE = 2;
const ALL_PAGES = -1;

/** The functions of SQLite's C API that wa-sqlite exports without a wrapper. A 64-bit argument is two numbers. */
function createCopyFunctions(wasm) {
  function call(name, ...args) {
    return wasm.ccall(
      name,
      "number",
      args.map((argument) => typeof argument),
      args,
    );
  }

  function assertOk(resultCode) {
    if (resultCode !== SQLITE_OK) throw new Error(wasm.UTF8ToString(call("sqlite3_errstr", resultCode)));
  }

  return {
    serialize(handle) {
      const sizePointer = call("sqlite3_malloc", BigInt64Array.BYTES_PER_ELEMENT);
      const pointer = call("sqlite3_serialize", handle, "main", sizePointer, 0);
      const bytes = wasm.HEAPU8.slice(pointer, pointer + wasm.getValue(sizePointer, "i32"));
      call("sqlite3_free", pointer);
      call("sqlite3_free", sizePointer);
      return bytes;
    },
    deserialize(handle, bytes) {
      const pointer = call("sqlite3_malloc", bytes.length);
      wasm.HEAPU8.set(bytes, pointer);
      const flags = SQLITE_DESERIALIZE_FREEONCLOSE | SQLITE_DESERIALIZE_RESIZEABLE;
      assertOk(call("sqlite3_deserialize", handle, "main", pointer, bytes.length, 0, bytes.length, 0, flags));
    },
    backup(sourceHandle, destinationHandle) {
      const backup = call("sqlite3_backup_init", destinationHandle, "main", sourceHandle, "main");
      if (!backup) throw new Error(wasm.UTF8ToString(call("sqlite3_errmsg", destinationHandle)));
      call("sqlite3_backup_step", backup, ALL_PAGES);
      assertOk(call("sqlite3_backup_finish", backup));
    },
  };
}

/** Returns wa-sqlite's API, storing named databases in the origin private file system. It runs only in a worker. */
export async function loadSqlite() {
  // Expo compiles `import.meta`, which wa-sqlite reads, to this global, and defines it only on the main thread.
  globalThis.__ExpoImportMetaRegistry ??= { url: location.href };
  const wasm = await createModule({ locateFile: () => wasmUrl });
  const sqlite = Factory(wasm);
  sqlite.vfs_register(await AccessHandlePoolVFS.create(OPFS_DIRECTORY, wasm), true);
  return { ...sqlite, ...createCopyFunctions(wasm) };
}
