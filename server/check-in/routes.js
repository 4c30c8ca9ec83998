// Checking in without an account: the JSON calls and the page.
import cookie from '@fastify/cookie';
import { z } from 'zod';
import { LIMITS } from '../../domain/fields.js';
import { checkIn } from './check-in.js';
import { admit, findDoor } from './door.js';
import { link } from './inputs.js';
import { doorLimits } from './limits.js';
import pageRoutes from './page/routes.js';
import { COOKIE_OPTIONS, remember } from './remembered.js';
import { suggestMembers } from './roster.js';

const config = { public: true };
const body = z.looseObject(link);
const querystring = z.object({
  ...link,
  q: z
    .string()
    .max(2 * LIMITS.memberName)
    .catch(''),
});

export default async function checkInRoutes(app) {
  app.decorate('doorLimits', doorLimits());
  await app.register(cookie, { secret: app.cookieSecret, parseOptions: COOKIE_OPTIONS });
  app.register(pageRoutes);

  app.post('/public/checkin', { config, schema: { body } }, async (request, reply) => {
    const arrival = await checkIn(app, request.ip, request.body);
    remember(reply, arrival);
    return { name: arrival.member.name, isNewVisitor: Boolean(arrival.member.isNewVisitor) };
  });

  app.get('/public/suggestions', { config, schema: { querystring } }, async ({ ip, query: { token, code, q } }) => {
    const now = app.clock.now();
    const door = await findDoor(app.db, token, now);
    app.doorLimits.suggestion({ ip, token }, door, now);
    admit(door, code, now);
    return suggestMembers(app.db, door.groupId, q);
  });
}
