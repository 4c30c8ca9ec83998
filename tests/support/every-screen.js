// A lived-in group, and the address of each screen in it.
import { DAY, toIso } from '../../domain/time.js';
import { meeting } from './leader-scene.js';

const REGULARS = [
  'Dana Whitfield',
  'Grace Okafor',
  '佐藤 陽菜',
  '陳美玲',
  'Maximiliana Featherstonehaugh-Cholmondeley',
];

export async function everyScreen(scene) {
  const { server, api } = scene;
  const { group, members, session, groupPath, sessionPath, scan, roster } = await meeting(scene, REGULARS, {
    group: { name: 'Friday Fellowship', meetingDay: 5 },
    session: { title: 'Harvest Supper' },
  });
  const inWeeks = (weeks, fields) =>
    api.addSession(group, {
      title: 'Friday Gathering',
      startsAt: toIso(server.clock.now() + weeks * 7 * DAY),
      ...fields,
    });
  const [, last, , empty] = [
    await inWeeks(1),
    await inWeeks(-1),
    await inWeeks(-2, { cancelled: true }),
    await inWeeks(-3),
  ];
  for (const name of REGULARS.slice(1)) await api.mark(last, members[name]);
  await api.mark(session, members['Grace Okafor']);
  for (const name of [REGULARS[4], '佐藤 陽菜', '박지우', 'Dana W']) await scan(name);
  const visitor = (await roster()).at(-1);
  await api.ok.patch(`/members/${visitor.id}`, {
    phone: '555-0100',
    email: 'dana@example.org',
    birthday: '1948-03-01',
  });
  const memberPath = `${groupPath}/member/${visitor.id}`;

  return [
    ...['/', '/settings', '/language', '/appearance', '/purchase', '/privacy', '/group/new'],
    ...['', '?tab=members', '?tab=reports', '?tab=settings', '/session/new', '/member/paste'].map(
      (rest) => groupPath + rest,
    ),
    ...['', '/mark', '/full-screen'].map((rest) => sessionPath + rest),
    `${groupPath}/session/${last.id}`,
    `${groupPath}/session/${empty.id}/members-then`,
    ...['', '/edit', '/merge'].map((rest) => memberPath + rest),
  ];
}
