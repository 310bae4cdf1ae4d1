import { PastWorkScreen } from "../../screens/media/PastWorkScreen";
import { PhotoRecovery } from "../../screens/media/PhotoRecovery";
import { PhotoScreen } from "../../screens/media/PhotoScreen";
import { SketchScreen } from "../../screens/media/SketchScreen";
import { NO_SWIPE_BACK_OPTIONS } from "../screenOptions";

export const mediaRoutes = {
  screens: [
    { name: "PastWork", getComponent: () => PastWorkScreen },
    { name: "Photo", getComponent: () => PhotoScreen },
    { name: "Sketch", getComponent: () => SketchScreen, options: NO_SWIPE_BACK_OPTIONS },
  ],
  Listener: PhotoRecovery,
};
