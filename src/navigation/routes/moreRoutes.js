import { HelpScreen } from "../../screens/help/HelpScreen";
import { MoreScreen } from "../../screens/more/MoreScreen";
import { MaterialDefaultsScreen } from "../../screens/settings/MaterialDefaultsScreen";
import { NumberingScreen } from "../../screens/settings/NumberingScreen";
import { ProfileSectionScreen } from "../../screens/settings/ProfileSectionScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";

export const moreRoutes = {
  tab: { name: "More", getComponent: () => MoreScreen },
  screens: [
    { name: "Help", getComponent: () => HelpScreen },
    { name: "Settings", getComponent: () => SettingsScreen },
    { name: "ProfileSection", getComponent: () => ProfileSectionScreen },
    { name: "Numbering", getComponent: () => NumberingScreen },
    { name: "MaterialDefaults", getComponent: () => MaterialDefaultsScreen },
  ],
};
