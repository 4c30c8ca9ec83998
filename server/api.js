// Every feature's routes, behind the checks and headers that they share.
import { guardRoutes } from './access/guard.js';
import health from './health/routes.js';
import signIn from './sign-in/routes.js';

const FEATURES = [health, signIn];

export default async function api(app) {
  guardRoutes(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-server-time', app.clock.now()).header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
  for (const feature of FEATURES) app.register(feature);
}
