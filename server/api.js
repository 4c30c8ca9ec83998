// Every feature's routes, behind the checks and headers that they share.
import { guardRoutes } from './access/guard.js';
import account from './account/routes.js';
import admins from './admins/routes.js';
import attendance from './attendance/routes.js';
import checkIn from './check-in/routes.js';
import groups from './groups/routes.js';
import health from './health/routes.js';
import members from './members/routes.js';
import purchases from './purchases/routes.js';
import reports from './reports/routes.js';
import sessions from './sessions/routes.js';
import signIn from './sign-in/routes.js';

const FEATURES = [health, signIn, account, groups, admins, members, sessions, attendance, checkIn, purchases, reports];

export default async function api(app) {
  guardRoutes(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-server-time', app.clock.now()).header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
  for (const feature of FEATURES) app.register(feature);
}
