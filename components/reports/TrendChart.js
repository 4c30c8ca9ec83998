// Twelve bars against a count axis, and the rate line against its own. A month's whole column can be tapped.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { AXIS_SECTIONS, axisTop } from '../../domain/reports/axis';
import { useFormats } from '../../hooks/useFormats';
import { useColors } from '../../hooks/useTheme';
import ChartAxis from './ChartAxis';
import ChartMonths from './ChartMonths';
import { LABELS_HEIGHT, PLOT_HEIGHT, PLOT_TOP } from './plot';
import RateLine from './RateLine';

const BAR_SHARE = 0.64;
const PALE = '85';

export default function TrendChart({ months, chosen, onChoose }) {
  const colors = useColors();
  const formats = useFormats();
  const [width, setWidth] = useState(0);
  const top = axisTop(Math.max(...months.map(({ total }) => total)));
  const slot = width / months.length;
  const gap = slot * (1 - BAR_SHARE);

  const bars = months.map(({ month, total }) => ({
    value: total,
    frontColor: colors.blue + (month === chosen ? '' : PALE),
  }));

  return (
    <View style={styles.chart}>
      <ChartAxis side="left" tone="blue" labelAt={(share) => formats.number(top * share)} />
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <ChartMonths months={months} slot={slot} chosen={chosen} onChoose={onChoose} />
        {width > 0 && (
          <View aria-hidden testID="trend-drawing" style={styles.drawing}>
            <BarChart
              data={bars}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={top}
              noOfSections={AXIS_SECTIONS}
              barWidth={slot - gap}
              spacing={gap}
              // The library's own initial spacing comes out doubled in a browser.
              initialSpacing={0}
              barStyle={{ left: gap / 2 }}
              endSpacing={0}
              barBorderTopLeftRadius={3}
              barBorderTopRightRadius={3}
              rulesType="solid"
              rulesColor={colors.track}
              xAxisColor={colors.hairline}
              hideYAxisText
              yAxisThickness={0}
              yAxisLabelWidth={0}
              yAxisExtraHeight={PLOT_TOP}
              disableScroll
              disablePress
            />
            <RateLine months={months} slot={slot} chosen={chosen} />
          </View>
        )}
      </View>
      <ChartAxis side="right" labelAt={formats.percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 4, paddingLeft: 10, paddingRight: 6 },
  plot: { flex: 1, height: PLOT_TOP + PLOT_HEIGHT + LABELS_HEIGHT },
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
