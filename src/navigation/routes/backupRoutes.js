import { BackupScreen } from "../../screens/backup/BackupScreen";
import { FileCleanup } from "../../screens/backup/FileCleanup";
import { RestoreScreen } from "../../screens/backup/RestoreScreen";

export const backupRoutes = {
  screens: [
    { name: "Backup", component: BackupScreen },
    { name: "Restore", component: RestoreScreen },
  ],
  Listener: FileCleanup,
};
