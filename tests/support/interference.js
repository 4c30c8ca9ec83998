// The hook with which a test delays, fails or refuses calls to the real server, or loses their replies.
import { setTimeout as sleep } from 'node:timers/promises';

const matches = ({ method, path = '' }, request) =>
  (method ? method === request.method : request.method !== 'OPTIONS') &&
  (path instanceof RegExp ? path.test(request.url) : request.url.startsWith(path));

// A rule picks calls by `method`, `path` (a start or a RegExp) and `times`, and has any of:
// `delay` (ms, or a promise), `fail` (500), `refuse: { status, error }`, `drop` (never arrives), `loseReply`.
export function addInterference(app, rules) {
  const losing = new WeakSet();

  app.addHook('onRequest', async (request, reply) => {
    const rule = [...rules].find((candidate) => matches(candidate, request));
    if (!rule) return undefined;
    rule.hits += 1;
    if (rule.hits === rule.times) rules.delete(rule);
    await (typeof rule.delay === 'number' ? sleep(rule.delay) : rule.delay);
    if (rule.loseReply) losing.add(request);
    if (rule.drop) return reply.hijack().raw.destroy();
    const { status, ...body } = rule.fail ? { status: 500, error: 'server_error' } : (rule.refuse ?? {});
    return status && reply.code(status).send(body);
  });

  app.addHook('onSend', (request, _reply, _payload, done) => {
    if (losing.has(request)) request.socket.destroy();
    done();
  });
}
