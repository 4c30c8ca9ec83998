// Serves the built web version, from files that were compressed when it was built.
import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

const APP_ROUTES = ['/', '/sign-in', '/settings', '/language', '/appearance', '/purchase', '/privacy', '/group/*'];
const HASHED_NAME = /^(_expo|assets)[\\/]/;

// The token lives in local storage, so no script may run but our own files.
const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    // The defaults would upgrade requests to https, which a hall's Wi-Fi does not have.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // react-native-web writes its styles inline.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  // Browsers ignore these two on plain http, with an error in the console.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
};

export const hasWebVersion = ({ webDir }) => existsSync(join(webDir, 'index.html'));

export default async function webRoutes(app) {
  const root = app.settings.webDir;
  const cacheRule = (file) =>
    HASHED_NAME.test(relative(root, file)) ? 'public, max-age=31536000, immutable' : 'no-cache';

  await app.register(helmet, SECURITY_HEADERS);
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, file) => reply.header('cache-control', cacheRule(file)),
  });
  for (const url of APP_ROUTES) app.get(url, (_request, reply) => reply.sendFile('index.html'));
}
