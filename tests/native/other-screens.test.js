// The screens that the other native tests do not pass through, each drawn once on a phone.
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { routes } from '../../utils/routes';
import { backend } from './support/backend';
import { fill, goTo, openApp, sees, signInOnScreen, tap } from './support/phone';

test('each draws without an error, and a dialog takes typing and a choice', async () => {
  const api = await backend.signIn('leader@example.org');
  const { id } = await api.post('/groups', { name: 'Choir', defaultStart: '19:00', timeZone: 'UTC' });
  const member = await api.post(`/groups/${id}/members`, { name: 'Ana Silva', birthday: '1948-03-01' });
  const details = { title: 'Rehearsal', startsAt: new Date().toISOString(), durationMin: 90 };
  const session = await api.post(`/groups/${id}/sessions`, details);
  openApp();
  await signInOnScreen('leader@example.org');

  const shownAt = {
    [routes.group(id, 'members')]: 'Recently added',
    [routes.member(id, member.id)]: 'March 1, 1948',
    [routes.member(id, member.id, 'edit')]: 'Delete member',
    [routes.member(id, member.id, 'merge')]: 'Which member is “Ana Silva”?',
    [routes.member(id, 'new')]: 'Birthday',
    [routes.member(id, 'paste')]: 'Names, one a line',
    [routes.session(id, session.id, 'edit')]: 'Duration (minutes)',
    [routes.session(id, session.id, 'full-screen')]: 'Invite code',
    [routes.session(id, session.id, 'members-then')]: 'An earlier session',
    '/appearance': 'Same as device',
    '/privacy': 'Deleting your account',
  };
  for (const [address, words] of Object.entries(shownAt)) {
    goTo(address);
    await sees(words);
    act(() => router.back());
  }

  goTo(routes.editGroup(id));
  await tap(/^Time zone/);
  await fill('Search time zones', 'seoul');
  await tap(/Seoul/);
  await tap('Save');
  await sees('Show QR');
  expect(await api.get('/groups')).toMatchObject([{ timeZone: 'Asia/Seoul' }]);
});
