// Builds the server, without listening, from the parts that it is given.
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '../domain/fields.js';
import { MINUTE } from '../domain/time.js';
import api from './api.js';
import { LiveHub } from './attendance/live-hub.js';
import { storedSecret } from './database/secrets.js';
import { replyWithError } from './error-replies.js';
import { Refusal } from './errors.js';
import { Sweeper } from './groups/sweeper.js';
import { defaultPublicUrl } from './public-url.js';
import web from './web/routes.js';

const BODY_LIMIT = 1024 * 1024;
const LONGEST_ESCAPED_CHARACTER = '%E3%81%82'.length;

// Any origin may call: the API goes by bearer tokens, which a browser never adds by itself.
const CORS = {
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: 'X-Server-Time, Retry-After',
  maxAge: 7200,
};

// On these answers gzip is as small as brotli, and browsers take it on plain http too.
const COMPRESSION = { encodings: ['gzip'], globalDecompression: false };

const replyNotFound = (request, reply) => replyWithError(new Refusal('not_found'), request, reply);

// Many clients name JSON as the type of a DELETE that has no body.
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}

// `output` has the console's `log` and `error`. The caller closes the database after the app.
export async function buildApp({ settings, clock, database, mailer, output }) {
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: MINUTE,
    trustProxy: settings.trustProxy,
    return503OnClosing: false,
    routerOptions: { maxParamLength: LIMITS.email * LONGEST_ESCAPED_CHARACTER },
    frameworkErrors: (_error, request, reply) => replyNotFound(request, reply),
  });
  const live = new LiveHub();
  const sweeper = new Sweeper(database, output);
  let { publicUrl } = settings;

  const shared = {
    settings,
    clock,
    mailer,
    output,
    live,
    sweeper,
    routeTable: [],
    cookieSecret: await storedSecret(database, 'cookie'),
    // With PORT=0 the port is known only after listening.
    publicUrl: () => (publicUrl ??= defaultPublicUrl(settings.host, app.server.address().port)),
    db: database.db,
    read: database.read,
    // A write under a group's id wakes that group's live lists.
    async write(lock, work) {
      const result = await database.write(lock, work);
      live.changed(lock);
      return result;
    },
  };
  for (const [name, value] of Object.entries(shared)) app.decorate(name, value);

  acceptEmptyJson(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);
  app.addHook('onReady', async () => void sweeper.sweep());
  app.addHook('preClose', async () => live.close());
  app.addHook('onClose', () => sweeper.close());
  app.register(cors, CORS);
  app.register(compress, COMPRESSION);
  app.register(api);
  app.register(web);
  return app;
}
