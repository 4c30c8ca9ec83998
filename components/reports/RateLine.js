// The average rate, laid over the bars. The chart library's own line can show no gap, and clips at 0% and 100%.
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { heightOf, PLOT_HEIGHT, PLOT_TOP } from './plot';

export default function RateLine({ months, slot, chosen }) {
  const colors = useColors();
  const points = months.map(
    ({ month, averageRate }, index) =>
      averageRate !== null && { month, x: (index + 0.5) * slot, y: heightOf(averageRate) },
  );
  const path = points.map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''));
  return (
    <Svg width={slot * months.length} height={PLOT_HEIGHT + 2 * PLOT_TOP} style={styles.over}>
      <Path d={path.join('')} fill="none" stroke={colors.text} strokeWidth={2} strokeLinejoin="round" />
      {points.filter(Boolean).map(({ month, x, y }) => (
        <Circle
          key={month}
          cx={x}
          cy={y}
          r={month === chosen ? 4.5 : 3}
          fill={month === chosen ? colors.text : colors.card}
          stroke={colors.text}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', top: 0, left: 0 },
});
