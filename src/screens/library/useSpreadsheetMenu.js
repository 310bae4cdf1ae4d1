import { useNavigation } from "@react-navigation/native";

import { showActionMenu } from "../../components";
import { exportLibraryCsv } from "../../services/library/libraryCsv";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Returns a function that offers CSV import and export. */
export function useSpreadsheetMenu() {
  const navigation = useNavigation();
  const device = useDevice();
  const runService = useServiceRunner();

  async function pickFile() {
    const file = await device.documentPicker.pickDocument();
    if (file) navigation.navigate("LibraryImport", { uri: file.uri, fileName: file.name });
  }

  return function showSpreadsheetMenu() {
    return showActionMenu({
      title: "Import or export",
      message: "Export your prices, change them in a spreadsheet, and bring them back.",
      actions: [
        { title: "Import CSV", subtitle: "See every change before it applies", icon: "download", onPress: pickFile },
        {
          title: "Export CSV",
          subtitle: "Includes your private costs",
          icon: "share",
          onPress: () => runService(exportLibraryCsv),
        },
      ],
    });
  };
}
