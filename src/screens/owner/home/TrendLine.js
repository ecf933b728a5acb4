import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";

const HEIGHT = 42;
const DOT_RADIUS = 4;
const MIN_SCORE_RANGE = 10;

/** Maps the trend to pixels. A single point becomes a level line. */
function getCoordinates({ points, dayCount }, width) {
  const scores = points.map(({ score }) => score);
  const middleScore = (Math.min(...scores) + Math.max(...scores)) / 2;
  const scoreRange = Math.max(MIN_SCORE_RANGE, Math.max(...scores) - Math.min(...scores));
  const getX = (share) => 1 + share * (width - DOT_RADIUS - 2);
  const getY = (score) => HEIGHT / 2 - ((score - middleScore) / scoreRange) * (HEIGHT - 12);

  if (dayCount === 0) return [0, 1].map((share) => [getX(share), getY(middleScore)]);
  return points.map(({ dayIndex, score }) => [getX(dayIndex / dayCount), getY(score)]);
}

/** Decorative: the hero states the trend in words. */
export function TrendLine({ trend }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const coordinates = getCoordinates(trend, width);
  const [firstX] = coordinates[0];
  const [lastX, lastY] = coordinates[coordinates.length - 1];
  const hasHistory = trend.dayCount > 0;
  const line = coordinates.join(" ");

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {hasHistory && (
          <Polygon
            points={`${line} ${lastX},${HEIGHT} ${firstX},${HEIGHT}`}
            fill={colors.heroTrack}
          />
        )}
        <Polyline
          points={line}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.5}
          strokeDasharray={hasHistory ? undefined : [1, 7]}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, marginTop: 2, marginBottom: 6 },
});
