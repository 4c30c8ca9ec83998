// Gives every route the token and ownership checks, unless it says `config: { public: true }`.
import { ownershipCheck } from './ownership.js';
import { authenticate } from './tokens.js';

async function requireToken(request) {
  request.account = await authenticate(request);
}

export function guardRoutes(app) {
  app.decorateRequest('account', null);
  app.decorateRequest('group', null);
  app.addHook('onRoute', (route) => {
    if (!route.schema) throw new Error(`${route.method} ${route.url} has no schema`);
    app.routeTable.push({ method: route.method, url: route.url, public: Boolean(route.config?.public) });
    if (route.config?.public) return;
    const checks = route.url.includes(':') ? [requireToken, ownershipCheck(route.url)] : [requireToken];
    route.onRequest = checks.concat(route.onRequest ?? []);
  });
}
