import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";
import { illustrationColors } from "../../styles/colors";

const { wall, roof, window: glass, door, tree, seal, ground } = illustrationColors;
const ROUND_STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

/** Drawn for a violet background. */
export function HouseIllustration({ width = 216 }) {
  return (
    <Svg aria-hidden width={width} height={width * 0.7} viewBox="0 0 200 140">
      <Ellipse cx={100} cy={130} rx={94} ry={7} fill={ground} />
      <Rect x={128} y={14} width={15} height={34} rx={4} fill={glass} />
      <Path d="M43 58 100 12l57 46v64a8 8 0 0 1-8 8H51a8 8 0 0 1-8-8Z" fill={wall} />
      <Path d="M29 67 100 9l71 58" stroke={roof} strokeWidth={11} {...ROUND_STROKE} />
      <Circle cx={100} cy={53} r={9.5} fill={glass} />
      <Rect x={55} y={79} width={22} height={22} rx={6} fill={glass} />
      <Rect x={123} y={79} width={22} height={22} rx={6} fill={glass} />
      <Rect x={88} y={84} width={25} height={46} rx={7} fill={door} />
      <Circle cx={19} cy={100} r={16} fill={tree} />
      <Path d="M19 108v19" stroke={wall} strokeWidth={4} {...ROUND_STROKE} />
      <Circle cx={168} cy={103} r={23} fill={seal} stroke={wall} strokeWidth={3.5} />
      <Path d="m157 103 8 8 14-16" stroke={wall} strokeWidth={5} {...ROUND_STROKE} />
    </Svg>
  );
}
