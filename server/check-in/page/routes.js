// The check-in page and its plain form.
import { sign, unsign } from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { refusalFor } from '../../error-replies.js';
import { Refusal } from '../../errors.js';
import { checkIn } from '../check-in.js';
import { doorStatus, findDoor, isRightCode } from '../door.js';
import { forget, remember, rememberedMembers } from '../remembered.js';
import { pageContent } from './content.js';
import { PAGE_HEADERS, renderPage } from './render.js';
import { formSchema, LANGUAGE_COOKIE, readVisit, visitSchema } from './visit.js';

// A minimal result is under 3 KB, and compressing it would cost more than the check-in itself.
const routeOptions = { config: { public: true }, compress: { threshold: 3000 } };

function sendPage(reply, scene) {
  const minimal = reply.request.headers.prefer === 'return=minimal';
  return reply.headers(PAGE_HEADERS).send(renderPage(pageContent(scene), { minimal }));
}

// A page carries its outcome, signed, so that another language can show it again without a second check-in.
const sealKey = (app, token) => `${app.cookieSecret} ${token}`;

const seal = (app, token, outcome) =>
  sign(Buffer.from(JSON.stringify(outcome)).toString('base64url'), sealKey(app, token));

function unseal(app, token, shown = '') {
  const { valid, value } = unsign(shown, sealKey(app, token));
  return valid ? JSON.parse(Buffer.from(value, 'base64url')) : {};
}

async function submit(request, reply, { token, typed }) {
  const app = request.server;
  // Phone and email are out of sight once a member is picked.
  const submission = { token, ...typed, ...(typed.memberId && { phone: '', email: '' }) };
  try {
    const arrival = await checkIn(app, request.ip, submission);
    remember(reply, arrival);
    return { kind: 'done', name: arrival.member.name, checkedInAt: arrival.checkedInAt };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { retryAfter, ...details } = error.details ?? {};
    reply.code(error.status);
    if (!retryAfter) return { kind: error.code, ...details };
    reply.header('retry-after', retryAfter);
    return { kind: error.code, retryAt: app.clock.now() + retryAfter * 1000 };
  }
}

async function showPage(request, reply, visit, outcome) {
  const app = request.server;
  const now = app.clock.now();
  const door = await findDoor(app.db, visit.token, now);
  if (!door && !outcome.kind) reply.code(404);
  const forgets = door && request.body?.intent === 'forget';
  if (forgets) forget(reply, door.groupId);
  const seesNames = door && !forgets && doorStatus(door, now) === 'open' && isRightCode(door, visit.typed.code);
  const remembered = seesNames ? await rememberedMembers(request, door) : [];
  const shown = outcome.kind && seal(app, visit.token, outcome);
  return sendPage(reply, { door, now, outcome, remembered, shown, ...visit });
}

export default async function pageRoutes(app) {
  await app.register(formBody);

  app.setErrorHandler((error, request, reply) => {
    reply.code(refusalFor(error, request).status);
    // An unreadable body fails before the schemas have run.
    request.query = visitSchema.querystring.parse(request.query);
    return sendPage(reply, { ...readVisit(request), outcome: { kind: 'failed' } });
  });

  app.get('/c/:token', { ...routeOptions, schema: visitSchema }, (request, reply) =>
    showPage(request, reply, readVisit(request), {}),
  );

  app.post('/c/:token', { ...routeOptions, schema: { ...visitSchema, body: formSchema } }, async (request, reply) => {
    const { switchTo, intent, shown } = request.body;
    const visit = readVisit(request);
    if (!switchTo) return showPage(request, reply, visit, intent ? {} : await submit(request, reply, visit));
    reply.setCookie(LANGUAGE_COOKIE, visit.language);
    return showPage(request, reply, visit, unseal(app, visit.token, shown));
  });
}
