// Group Home's Reports: the four segments, and what was chosen in each.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Segments from '../../components/Segments';
import { WIDE_COLUMN } from '../../constants/layout';
import DetailReport from './DetailReport';
import PersonalChoice from './PersonalChoice';
import RateReport from './RateReport';
import TrendReport from './TrendReport';

const REPORTS = { rate: RateReport, detail: DetailReport, trend: TrendReport, personal: PersonalChoice };

export default function ReportsTab({ group }) {
  const { t } = useTranslation();
  const asked = useLocalSearchParams().report;
  const name = Object.keys(REPORTS).find((each) => each === asked) ?? 'rate';
  const Report = REPORTS[name];
  const [choices, setChoices] = useState({});

  return (
    <>
      <View style={WIDE_COLUMN}>
        <Segments
          label={t('tabs.reports')}
          options={Object.keys(REPORTS).map((value) => ({ value, label: t(`reports.${value}.tab`) }))}
          value={name}
          onChange={(report) => router.setParams({ report })}
          style={styles.segments}
        />
      </View>
      <Report group={group} choice={choices[name]} onChoose={(choice) => setChoices({ ...choices, [name]: choice })} />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { marginTop: 12 },
});
