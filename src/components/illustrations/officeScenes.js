import { Circle, G, Path, Rect } from "react-native-svg";
import { CheckMark, palette, Sheet, Sprout, Stroke } from "./parts";

function EstimatesScene() {
  return (
    <>
      <Rect x={54} y={24} width={80} height={108} rx={11} fill={palette.soil} />
      <Sheet x={60} y={32} width={68} height={94} rx={6} />
      <Rect x={79} y={18} width={30} height={18} rx={6} fill={palette.green} />
      <Stroke d="M70 52h28M70 65h22M70 78h30" />
      <Stroke d="M110 52h8M110 65h8M110 78h8" color={palette.leaf} />
      <Stroke d="M70 108c6-16 10-16 9-4s7-8 11-3 7 3 12-1" color={palette.blue} width={2.4} />
      <Stroke d="M70 115h48" width={1.5} />
      <Sprout x={152} y={132} />
    </>
  );
}

function LinesScene() {
  const rowColors = [palette.sun, palette.leaf, palette.indigo];
  return (
    <>
      {rowColors.map((color, index) => (
        <G key={color} transform={`translate(${40 + index * 4} ${30 + index * 33})`}>
          <Sheet width={110} height={28} />
          <Rect x={7} y={6} width={16} height={16} rx={5} fill={color} />
          <Stroke d="M32 14h36" />
          <Stroke d="M86 14h14" color={palette.green} />
        </G>
      ))}
      <Circle cx={156} cy={96} r={14} fill={palette.blue} />
      <Stroke d="M150 96h12M156 90v12" color={palette.card} width={3} />
    </>
  );
}

function InvoicesScene() {
  return (
    <>
      <Path
        d="M58 30a8 8 0 018-8h58a8 8 0 018 8v100l-9-6-9 6-10-6-9 6-9-6-10 6-9-6-9 6z"
        fill={palette.card}
        stroke={palette.border}
        strokeWidth={1.5}
      />
      <Circle cx={95} cy={48} r={15} fill={palette.backdrop} />
      <Stroke d="M100 43c-2-4-11-3-10 1s10 3 10 8-9 5-11 1M95 38v20" color={palette.green} width={2.4} />
      <Stroke d="M70 77h28M110 77h10M70 90h20M110 90h10" />
      <Stroke d="M70 107h18M104 107h16" color={palette.green} width={5} />
      <CheckMark x={138} y={108} scale={1.2} />
    </>
  );
}

function ContractsScene() {
  const dayIndexes = Array.from({ length: 12 }, (_, index) => index);
  return (
    <>
      <Sheet x={44} y={32} width={100} height={98} rx={11} />
      <Path d="M44 43a11 11 0 0111-11h78a11 11 0 0111 11v14H44z" fill={palette.green} />
      <Stroke d="M68 25v14M120 25v14" color={palette.soil} width={6} />
      {dayIndexes.map((index) => {
        const x = 61 + (index % 4) * 22;
        const y = 73 + Math.floor(index / 4) * 21;
        if (index % 4 === 1) return <CheckMark key={index} x={x} y={y} scale={0.6} />;
        return <Circle key={index} cx={x} cy={y} r={4} fill={palette.border} />;
      })}
      <Sprout x={160} y={132} scale={0.8} />
    </>
  );
}

function LibraryScene() {
  const tagPath = "M0 0l22 20v62a8 8 0 01-8 8h-28a8 8 0 01-8-8V20z";
  return (
    <>
      <Path d={tagPath} transform="translate(96 34) rotate(24)" fill={palette.sun} />
      <G transform="translate(98 32) rotate(-14) scale(1.05)">
        <Path d={tagPath} fill={palette.card} stroke={palette.border} strokeWidth={1.5} strokeLinejoin="round" />
        <Circle cy={17} r={4} fill={palette.soil} />
        <Sprout x={0} y={60} scale={0.65} />
        <Stroke d="M-11 73h22" color={palette.green} width={5} />
      </G>
      <Stroke d="M102 49c-10-14-14-30-2-30s12 10 0 17" color={palette.soil} width={2} />
    </>
  );
}

function TemplatesScene() {
  return (
    <>
      <Path d="M100 84l58 22-58 24-58-24z" fill={palette.soil} />
      <Path d="M100 68l58 22-58 24-58-24z" fill={palette.sunLight} />
      <Path d="M100 52l58 22-58 24-58-24z" fill={palette.leafLight} />
      <Stroke d="M100 61l35 13-35 15-35-15z" color={palette.card} width={2} strokeDasharray="4 5" />
      <Sprout x={100} y={76} scale={1.2} />
    </>
  );
}

function ReportsScene() {
  return (
    <>
      <Rect x={48} y={100} width={28} height={32} rx={6} fill={palette.sky} />
      <Rect x={84} y={82} width={28} height={50} rx={6} fill={palette.leaf} />
      <Rect x={120} y={60} width={28} height={72} rx={6} fill={palette.green} />
      <Sprout x={62} y={100} scale={0.5} />
      <Sprout x={98} y={82} scale={0.7} />
      <Sprout x={134} y={60} scale={0.9} />
    </>
  );
}

function BackupScene() {
  return (
    <>
      <Sheet x={62} y={30} width={40} height={52} rx={6} transform="rotate(-9 82 56)" />
      <Stroke d="M70 45l20-3M72 55l14-2" />
      <Rect x={94} y={36} width={42} height={44} rx={6} fill={palette.sky} transform="rotate(9 115 58)" />
      <Circle cx={124} cy={51} r={5} fill={palette.sun} />
      <Rect x={52} y={76} width={92} height={56} rx={8} fill={palette.terracotta} />
      <Rect x={46} y={66} width={104} height={20} rx={6} fill={palette.soil} />
      <Stroke d="M86 100h24" color={palette.card} width={6} />
      <CheckMark x={146} y={114} scale={1.15} />
    </>
  );
}

export const OFFICE_SCENES = {
  estimates: EstimatesScene,
  lines: LinesScene,
  invoices: InvoicesScene,
  contracts: ContractsScene,
  library: LibraryScene,
  templates: TemplatesScene,
  reports: ReportsScene,
  backup: BackupScene,
};
