import { View } from "react-native";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { colors, illustrationColors } from "../../theme";
import { OFFICE_SCENES } from "./officeScenes";
import { YARD_SCENES } from "./yardScenes";

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 150;
const SCENES = { ...OFFICE_SCENES, ...YARD_SCENES };

/** Draws the scene `name` on a shared backdrop. Scenes stand on the ground line at y = 132. */
export function Illustration({ name, width = VIEW_WIDTH }) {
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * VIEW_HEIGHT) / VIEW_WIDTH} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Path d="M22 132C6 104 14 58 46 32 76 8 128 4 158 28c32 26 38 72 20 104z" fill={illustrationColors.backdrop} />
        <Circle cx={166} cy={26} r={10} fill={illustrationColors.sunLight} />
        <Ellipse cx={100} cy={133} rx={90} ry={6} fill={illustrationColors.leafLight} />
        <Path
          d="M24 131l-3-8M28 131v-11M32 131l3-7M172 131l-3-7M176 131l1-10"
          stroke={colors.green}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Scene />
      </Svg>
    </View>
  );
}
