// The stack of screens, and who may see them.
import { router, Stack, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useReminders } from '../../hooks/useReminders';
import { useStayInSync } from '../../hooks/useStayInSync';
import { useAccount } from '../../stores/account';
import { leaveScreen } from '../../stores/notices';

const GROUP = 'group/[groupId]';
const MEMBER = `${GROUP}/member/[memberId]`;
const SESSION = `${GROUP}/session/[sessionId]`;

const PAGES = [
  '(tabs)',
  'language',
  'appearance',
  `${GROUP}/index`,
  `${MEMBER}/index`,
  `${SESSION}/index`,
  `${SESSION}/mark`,
];

const MODALS = [
  'purchase',
  'group/new',
  `${GROUP}/edit`,
  `${GROUP}/member/new`,
  `${GROUP}/member/paste`,
  `${MEMBER}/edit`,
  `${MEMBER}/merge`,
  `${GROUP}/session/new`,
  `${SESSION}/edit`,
  `${SESSION}/full-screen`,
  `${SESSION}/members-then`,
];

const MODAL = { presentation: 'fullScreenModal' };
const OPEN_TO_ALL = ['/sign-in', '/privacy'];

export default function ScreenStack() {
  const known = useAccount((state) => Boolean(state.account));
  const signedIn = useAccount((state) => Boolean(state.token));
  const pathname = usePathname();
  useStayInSync();
  useReminders();

  // An expired sign-in is laid over the open screens, so that they are all there afterwards.
  useEffect(() => {
    if (known && !signedIn && !OPEN_TO_ALL.includes(pathname)) router.push('/sign-in');
  }, [known, signedIn, pathname]);

  useEffect(() => leaveScreen, [pathname]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={known}>
        {PAGES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {MODALS.map((name) => (
          <Stack.Screen key={name} name={name} options={MODAL} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" options={MODAL} />
      </Stack.Protected>
    </Stack>
  );
}
