// What the chart's bars and line stand for.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import Text from '../Text';

export default function TrendLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  const samples = {
    attendances: <View style={styles.bar} />,
    averageRate: (
      <View style={styles.line}>
        <View style={styles.dot} />
      </View>
    ),
  };
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(samples).map(([name, sample]) => (
        <View key={name} style={styles.entry}>
          {sample}
          <Text size={13} tone="quiet">
            {t(`reports.trend.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 20,
    marginTop: 4,
    marginBottom: 14,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { width: 12, height: 12, borderRadius: 3, backgroundColor: colors.blue },
  line: { width: 24, height: 2, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 2, borderColor: colors.text, backgroundColor: colors.card },
}));
