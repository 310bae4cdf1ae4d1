import { BackupScreen } from "../../screens/backup/BackupScreen";
import { FileCleanup } from "../../screens/backup/FileCleanup";
import { RestoreScreen } from "../../screens/backup/RestoreScreen";

export const backupRoutes = {
  screens: [
    { name: "Backup", getComponent: () => BackupScreen },
    { name: "Restore", getComponent: () => RestoreScreen },
  ],
  Listener: FileCleanup,
};
