// A member's details. The phone number calls and the email address writes.
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { dateIn } from '../domain/time';
import { useFormats } from '../hooks/useFormats';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

// A tablet has no dialler; the text can still be read off the screen.
const opening = (link) => ({ onPress: () => Promise.allSettled([Linking.openURL(link)]) });

export default function ContactCard({ member: { phone, email, birthday, memberSince, notes }, timeZone }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const details = [
    phone && { field: 'phone', icon: 'call-outline', text: phone, link: `tel:${phone.replace(/[ -]/g, '')}` },
    email && {
      field: 'email',
      icon: 'mail-outline',
      text: email,
      link: `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    },
    birthday && { field: 'birthday', icon: 'gift-outline', text: formats.calendarDate(birthday) },
    { field: 'memberSince', icon: 'calendar-outline', text: formats.calendarDate(dateIn(memberSince, timeZone)) },
    notes && { field: 'notes', icon: 'document-text-outline', text: notes },
  ].filter(Boolean);

  return (
    <View style={styles.card}>
      {details.map(({ field, icon, text, link }, index) => (
        <Row key={field} first={index === 0} last={index === details.length - 1} {...(link && opening(link))}>
          <Icon name={icon} size={20} tone="quiet" />
          <View style={styles.words}>
            <Text size={13} tone="quiet">
              {t(`members.${field}`)}
            </Text>
            <Text selectable={!link} tone={link ? 'blue' : 'text'}>
              {text}
            </Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 6 },
  words: { flex: 1, marginLeft: 4 },
});
