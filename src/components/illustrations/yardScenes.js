import { Circle, G, Path, Rect } from "react-native-svg";
import { palette, Sheet, Sprout, Stroke } from "./parts";

function WelcomeScene() {
  return (
    <>
      <G transform="rotate(-10 80 120)">
        <Stroke d="M70 16h20v6a10 10 0 01-20 0z" color={palette.green} width={5} />
        <Stroke d="M80 34v52" color={palette.sun} width={6} />
        <Path d="M62 84h36v22c0 12-8 20-18 24-10-4-18-12-18-24z" fill={palette.outline} />
        <Stroke d="M80 82v20" color={palette.border} width={5} />
      </G>
      <Path d="M44 133c10-16 30-20 56-20s46 4 58 20z" fill={palette.soil} />
      <Sprout x={128} y={118} scale={1.35} />
    </>
  );
}

function MeasureScene() {
  return (
    <>
      <Rect x={46} y={36} width={102} height={62} rx={8} fill={palette.sky} />
      <Rect x={46} y={36} width={102} height={62} rx={8} fill="none" stroke={palette.blue} strokeWidth={2.5} />
      <Stroke d="M48 24h98M48 20v8M146 20v8M34 38v58M30 38h8M30 96h8" color={palette.blue} width={2} />
      <Sprout x={76} y={84} scale={0.65} />
      <Sprout x={112} y={84} scale={0.85} />
      <Rect x={48} y={118} width={86} height={12} rx={2} fill={palette.sunLight} />
      <Stroke d="M56 119v6M66 119v3M76 119v6M86 119v3M96 119v6M106 119v3" color={palette.soil} width={1.5} />
      <Rect x={118} y={90} width={44} height={41} rx={15} fill={palette.sun} />
      <Circle cx={140} cy={110} r={10} fill={palette.card} />
      <Circle cx={140} cy={110} r={3.5} fill={palette.soil} />
    </>
  );
}

function MediaScene() {
  return (
    <>
      <G transform="rotate(-10 76 72)">
        <Sheet x={38} y={32} width={72} height={82} />
        <Stroke d="M50 56c8-16 34-12 34 4s-10 14-16 26-26-8-18-30z" color={palette.blue} width={2.4} />
      </G>
      <G transform="rotate(7 120 84)">
        <Sheet x={82} y={42} width={76} height={86} />
        <Rect x={89} y={49} width={62} height={58} rx={4} fill={palette.sky} />
        <Path d="M89 94c18-12 40-8 62 0v9a4 4 0 01-4 4H93a4 4 0 01-4-4z" fill={palette.leaf} />
        <Stroke d="M112 94V78" color={palette.soil} />
        <Circle cx={112} cy={72} r={12} fill={palette.green} />
        <Circle cx={139} cy={61} r={5} fill={palette.sun} />
      </G>
    </>
  );
}

function CustomersScene() {
  return (
    <>
      <Sheet x={48} y={68} width={76} height={64} rx={4} />
      <Path
        d="M86 28l48 44H38z"
        fill={palette.terracotta}
        stroke={palette.terracotta}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Rect x={60} y={94} width={20} height={38} rx={4} fill={palette.green} />
      <Rect x={91} y={90} width={22} height={22} rx={4} fill={palette.sky} />
      <Stroke d="M102 91v20M92 101h20" color={palette.card} width={2} />
      <Stroke d="M152 131V100" color={palette.soil} width={5} />
      <Circle cx={152} cy={88} r={19} fill={palette.leaf} />
      <Circle cx={124} cy={124} r={9} fill={palette.green} />
    </>
  );
}

function SearchScene() {
  return (
    <>
      <Stroke d="M120 98l28 28" color={palette.soil} width={12} />
      <Circle cx={92} cy={68} r={38} fill={palette.card} stroke={palette.green} strokeWidth={8} />
      <Sprout x={92} y={88} />
      <Stroke d="M80 89h24" color={palette.soil} />
    </>
  );
}

function ErrorScene() {
  return (
    <>
      <Stroke d="M88 90c0-26 0-44-14-44-8 0-12 6-14 14" color={palette.green} width={3} />
      <Path d="M60 58c-10 6-11 18-5 26 9-5 12-16 5-26z" fill={palette.leaf} />
      <Path d="M88 68c12-6 22 0 24 12-12 3-21-2-24-12z" fill={palette.leaf} />
      <Path d="M66 98h44l-6 34H72z" fill={palette.terracotta} />
      <Rect x={61} y={88} width={54} height={13} rx={4} fill={palette.soil} />
      <Path d="M142 92l21 37h-42z" fill={palette.sun} stroke={palette.sun} strokeWidth={6} strokeLinejoin="round" />
      <Stroke d="M142 104v11M142 123v.5" color={palette.card} />
    </>
  );
}

function LocationScene() {
  const outlinePath = "M42 108l18-24 44-8 48 10 8 24-44 14-48-2z";
  return (
    <>
      <Path d={outlinePath} fill={palette.card} />
      <Stroke d={outlinePath} color={palette.green} width={2.5} strokeDasharray="5 6" />
      <Path d="M100 104C84 84 74 70 74 52a26 26 0 0152 0c0 18-10 32-26 52z" fill={palette.blue} />
      <Circle cx={100} cy={52} r={10} fill={palette.card} />
    </>
  );
}

export const YARD_SCENES = {
  welcome: WelcomeScene,
  measure: MeasureScene,
  media: MediaScene,
  customers: CustomersScene,
  search: SearchScene,
  error: ErrorScene,
  location: LocationScene,
};
