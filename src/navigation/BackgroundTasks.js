import { showError } from "../components";
import { FileCleanup } from "../screens/backup/FileCleanup";
import { FormRecovery } from "../screens/editor/FormRecovery";
import { PhotoRecovery } from "../screens/media/PhotoRecovery";
import { ReminderSync } from "../screens/reminders/ReminderSync";
import { useForegroundWork } from "../state/useForegroundWork";

/** The work that runs outside any screen once Setup is done. None of it draws anything. */
export function BackgroundTasks() {
  useForegroundWork(showError);

  return (
    <>
      <FileCleanup />
      <FormRecovery />
      <PhotoRecovery />
      <ReminderSync />
    </>
  );
}
