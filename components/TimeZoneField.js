// A time zone, changed by searching for a city.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findZones, zoneCity, zoneInWords } from '../utils/zone-search';
import Dialog from './Dialog';
import Field from './Field';
import SearchBox from './SearchBox';
import Text from './Text';
import Touch from './Touch';
import ValueBox from './ValueBox';

const MOST_SHOWN = 40;

function ZoneSearch({ title, onPick, onDismiss }) {
  const { t, i18n } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = typed ? findZones(typed, i18n.language).slice(0, MOST_SHOWN) : [];
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <SearchBox autoFocus label={t('groups.searchZones')} value={typed} onChange={setTyped} style={styles.search} />
      {found.length === 0 && (
        <Text size={13} tone="quiet">
          {t('groups.zoneHint')}
        </Text>
      )}
      {found.map(({ zone, words }) => (
        <Touch key={zone} onPress={() => onPick(zone)} style={styles.zone}>
          <Text weight="medium">{zoneCity(zone)}</Text>
          <Text size={13} tone="quiet">
            {words}
          </Text>
        </Touch>
      ))}
    </Dialog>
  );
}

export default function TimeZoneField({ label, value, error, onChange }) {
  const { language } = useTranslation().i18n;
  const [searching, setSearching] = useState(false);

  function pick(zone) {
    setSearching(false);
    onChange(zone);
  }

  return (
    <Field label={label} error={error}>
      <ValueBox
        label={label}
        text={`${zoneCity(value)} · ${zoneInWords(value, language)}`}
        icon="globe-outline"
        onPress={() => setSearching(true)}
      />
      {searching && <ZoneSearch title={label} onPick={pick} onDismiss={() => setSearching(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 0 },
  zone: { padding: 6, borderRadius: 8 },
});
