// One month of the trend, in three figures.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { themedStyles } from '../../hooks/useTheme';
import Text from '../Text';

export default function MonthFigures({ total, averageRate, sessionCount }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const figures = [
    { name: t('reports.trend.attendances'), value: formats.number(total), tone: 'blue' },
    { name: t('reports.trend.averageRate'), value: formats.percent(averageRate) },
    { name: t('reports.sessions'), value: formats.number(sessionCount) },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ name, value, tone }, index) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name} ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text size={26} weight="bold" tone={tone} center>
            {value}
          </Text>
          <Text size={13} tone="quiet" center>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: 'row', marginTop: 2, marginBottom: 12 },
  figure: { flex: 1, paddingHorizontal: 2 },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}));
