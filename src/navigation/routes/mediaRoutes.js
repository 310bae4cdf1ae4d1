import { PastWorkScreen } from "../../screens/media/PastWorkScreen";
import { PhotoRecovery } from "../../screens/media/PhotoRecovery";
import { PhotoScreen } from "../../screens/media/PhotoScreen";
import { SketchScreen } from "../../screens/media/SketchScreen";
import { NO_SWIPE_BACK_OPTIONS } from "../screenOptions";

export const mediaRoutes = {
  screens: [
    { name: "PastWork", component: PastWorkScreen },
    { name: "Photo", component: PhotoScreen },
    { name: "Sketch", component: SketchScreen, options: NO_SWIPE_BACK_OPTIONS },
  ],
  Listener: PhotoRecovery,
};
