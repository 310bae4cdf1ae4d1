import { HelpScreen } from "../../screens/help/HelpScreen";
import { MoreScreen } from "../../screens/more/MoreScreen";
import { MaterialDefaultsScreen } from "../../screens/settings/MaterialDefaultsScreen";
import { NumberingScreen } from "../../screens/settings/NumberingScreen";
import { ProfileSectionScreen } from "../../screens/settings/ProfileSectionScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";

export const moreRoutes = {
  tab: { name: "More", component: MoreScreen },
  screens: [
    { name: "Help", component: HelpScreen },
    { name: "Settings", component: SettingsScreen },
    { name: "ProfileSection", component: ProfileSectionScreen },
    { name: "Numbering", component: NumberingScreen },
    { name: "MaterialDefaults", component: MaterialDefaultsScreen },
  ],
};
