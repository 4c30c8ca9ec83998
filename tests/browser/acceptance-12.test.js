// Acceptance check 12, through the screens.
import { test } from 'node:test';
import { meeting } from '../support/leader-scene.js';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();

test('12. Offline', async (t) => {
  const scene = await setUp(t);
  const { sessionPath } = await meeting(scene, ['Dana']);
  const [phone, web] = [await scene.open(sessionPath), await scene.open(sessionPath)];
  await phone.sees('of 1 member');

  await phone.context.setOffline(true);
  await phone.sees('Check-ins will appear once you’re back online.');
  await phone.tap('Mark manually');
  await phone.tap('Dana', 'checkbox');
  await phone.sees('Will sync');
  await web.role('status', '0 checked in').waitFor();

  await phone.context.setOffline(false);
  await phone.lacks('Will sync');
  await web.role('button', /^Dana .*By hand$/).waitFor();
});
