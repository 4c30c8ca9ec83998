// A group's reminders: on or off, the lead time, and what this device needs before it can show them.
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import Section from '../../components/settings/Section';
import Toggle from '../../components/Toggle';
import { FLUSH } from '../../constants/layout';
import { allowsReminders } from '../../domain/plans';
import { LEAD_TIMES_MIN, leadTimeParts } from '../../domain/reminders';
import { useSaving } from '../../hooks/useSaving';
import { changeGroup } from '../../stores/groups';
import { allowReminders, useReminderPermission } from '../../stores/reminders';
import PlanLimit from '../frame/PlanLimit';

function LeadTime({ value, onChange }) {
  const { t } = useTranslation();
  // The API takes any number of minutes.
  const options = [...new Set([...LEAD_TIMES_MIN, value])].map((minutes) => {
    const { unit, count } = leadTimeParts(minutes);
    return { value: minutes, label: t(`reminders.${unit}`, { count }) };
  });
  return (
    <Field label={t('reminders.lead')}>
      <Chips fill label={t('reminders.lead')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export default function RemindersSection({ group }) {
  const { t } = useTranslation();
  const { saving, save } = useSaving();
  const permission = useReminderPermission((state) => state.permission);
  const inPlan = allowsReminders(group.plan);
  const on = group.reminderEnabled;

  async function turn(reminderEnabled) {
    const mustAsk = reminderEnabled && permission !== 'granted';
    if (!mustAsk || (await allowReminders())) await changeGroup(group.id, { reminderEnabled });
  }

  return (
    <Section title={t('reminders.title')} busy={saving}>
      <View style={styles.parts}>
        <Toggle
          label={t('reminders.toggle')}
          hint={t(permission === 'unavailable' ? 'reminders.onPhone' : 'reminders.hint')}
          value={on}
          disabled={!inPlan}
          onChange={(wanted) => save(() => turn(wanted))}
        />
        {!inPlan && !group.readOnly && <PlanLimit limit="reminders" group={group} style={FLUSH} />}
        {inPlan && permission === 'denied' && (
          <Banner
            icon="notifications-off-outline"
            title={t('reminders.denied')}
            body={t('reminders.deniedBody')}
            style={FLUSH}
          >
            <Button shape="small" label={t('reminders.openSettings')} onPress={() => Linking.openSettings()} />
          </Banner>
        )}
        {on && permission === 'unasked' && (
          <Banner icon="notifications-outline" title={t('reminders.unasked')} style={FLUSH}>
            <Button shape="small" label={t('reminders.allow')} onPress={() => save(allowReminders)} />
          </Banner>
        )}
        {on && (
          <LeadTime
            value={group.reminderLeadMin}
            onChange={(reminderLeadMin) => save(() => changeGroup(group.id, { reminderLeadMin }))}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 14, paddingBottom: 4 },
});
