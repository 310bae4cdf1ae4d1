import { PresentScreen } from "../../screens/present/PresentScreen";
import { SignScreen } from "../../screens/present/SignScreen";
import { FORM_OPTIONS, NO_SWIPE_BACK_OPTIONS } from "../screenOptions";

export const presentRoutes = {
  screens: [
    { name: "Present", getComponent: () => PresentScreen, options: { ...FORM_OPTIONS, ...NO_SWIPE_BACK_OPTIONS } },
    { name: "Sign", getComponent: () => SignScreen, options: NO_SWIPE_BACK_OPTIONS },
  ],
};
