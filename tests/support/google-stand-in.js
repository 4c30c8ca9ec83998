// A loopback Google Play: the token exchange, and the calls that look up and acknowledge a purchase.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { compactVerify, decodeJwt } from 'jose';
import { startStandIn } from './store-stand-in.js';

const PACKAGE_NAME = 'org.example.attendance';
const CLIENT_EMAIL = 'verifier@example.org';
const PURCHASE = '/androidpublisher/v3/applications/:packageName/purchases/products/:productId/tokens/:token';

const refuse = (reply, code, reason) => reply.code(code).send({ error: { code, errors: [{ reason }] } });

export async function startGoogle() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keyFile = { client_email: CLIENT_EMAIL, private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
  const sales = new Map();
  const accessTokens = new Set();

  async function isOurServer({ grant_type: grant, assertion }) {
    await compactVerify(assertion, publicKey, { algorithms: ['RS256'] });
    const { iss, aud, scope, iat, exp } = decodeJwt(assertion);
    const named = iss === CLIENT_EMAIL && aud === env.GOOGLE_TOKEN_URL && exp - iat === 3600;
    const scoped = scope === 'https://www.googleapis.com/auth/androidpublisher';
    return named && scoped && grant === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
  }

  const withPurchase =
    (answer) =>
    ({ headers, params }, reply) => {
      const sale = sales.get(params.token.replace(/:acknowledge$/, ''));
      if (!accessTokens.has(headers.authorization.replace('Bearer ', '')))
        return refuse(reply, 401, 'permissionDenied');
      if (!sale) return refuse(reply, 404, 'purchaseTokenNotFound');
      if (sale.packageName !== params.packageName) return refuse(reply, 400, 'purchaseTokenDoesNotMatchPackageName');
      if (sale.productId !== params.productId) return refuse(reply, 400, 'purchaseTokenDoesNotMatchProductId');
      return reply.send(answer(sale.purchase, params.token));
    };

  const standIn = await startStandIn(JSON.stringify(keyFile), (server) => {
    server.post('/token', async ({ body }, reply) => {
      if (!(await isOurServer(body).catch(() => false))) return reply.code(400).send({ error: 'invalid_grant' });
      const token = randomUUID();
      accessTokens.add(token);
      return { access_token: token, expires_in: 3600, token_type: 'Bearer' };
    });
    server.get(
      PURCHASE,
      withPurchase((purchase) => purchase),
    );
    server.post(
      PURCHASE,
      withPurchase((purchase, token) => {
        if (token.endsWith(':acknowledge')) purchase.acknowledgementState = 1;
      }),
    );
  });

  function sell({ packageName = PACKAGE_NAME, productId = 'standard', ...details } = {}) {
    const receipt = `${randomUUID()}.AO-J1O${'x'.repeat(120)}`;
    const purchase = { purchaseState: 0, acknowledgementState: 0, ...details };
    sales.set(receipt, { packageName, productId, purchase });
    return { purchase, receipt };
  }

  const env = {
    GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_KEY_FILE: standIn.keyFile,
    GOOGLE_API_URL: standIn.url,
    GOOGLE_TOKEN_URL: `${standIn.url}/token`,
  };
  return Object.assign(standIn, { sell, env });
}
