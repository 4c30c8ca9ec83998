// The labels of one of the chart's axes, each level with its rule. `labelAt` takes a share of the height.
import { StyleSheet, View } from 'react-native';
import { AXIS_SECTIONS } from '../../domain/reports/axis';
import Text from '../Text';
import { LABEL, PLOT_HEIGHT, PLOT_TOP } from './plot';

const SHARES = Array.from({ length: AXIS_SECTIONS + 1 }, (_, rule) => 1 - rule / AXIS_SECTIONS);

export default function ChartAxis({ side, tone, labelAt }) {
  return (
    <View aria-hidden testID={`trend-axis-${side}`} style={[styles.axis, styles[side]]}>
      {SHARES.map((share) => (
        <View key={share} style={styles.mark}>
          <Text {...LABEL} tone={tone}>
            {labelAt(share)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT + 2 * PLOT_TOP, justifyContent: 'space-between' },
  left: { alignItems: 'flex-end' },
  right: { alignItems: 'flex-start' },
  mark: { height: 2 * PLOT_TOP, justifyContent: 'center' },
});
