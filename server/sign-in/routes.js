// Signing in by emailed code, and signing out.
import { signInRequest } from '../../domain/schemas.js';
import { issueToken, tokenHashOf } from '../access/tokens.js';
import { accountJson } from '../account/json.js';
import { createAccount, findAccountByEmail } from '../account/queries.js';
import { Refusal } from '../errors.js';
import { issueCode, redeemCode } from './codes.js';

// The limits span addresses and IPs, so all sign-ins take one lock.
const LOCK = 'sign-in';

export default async function signInRoutes(app) {
  async function sendCode(caller, language) {
    const code = await app.write(LOCK, (tx) => issueCode(tx, caller, app.clock.now()));
    const account = await findAccountByEmail(app.db, caller.email);
    await app.mailer.sendSignInCode({ to: caller.email, language: language ?? account?.language, code });
    return { delivery: app.mailer.delivery };
  }

  async function signIn(caller, code, language) {
    const now = app.clock.now();
    const answer = await app.write(LOCK, async (tx) => {
      if (!(await redeemCode(tx, caller, code, now))) return null;
      const { email } = caller;
      const account = (await findAccountByEmail(tx, email)) ?? (await createAccount(tx, { email, language }, now));
      return { token: await issueToken(tx, account.id, now), account: accountJson(app, account) };
    });
    if (!answer) throw new Refusal('unauthorized');
    return answer;
  }

  app.post('/auth/email', { schema: { body: signInRequest }, config: { public: true } }, async (request, reply) => {
    const { email, code, language } = request.body;
    const caller = { email, ip: request.ip };
    reply.code(code ? 200 : 202);
    return code ? signIn(caller, code, language) : sendCode(caller, language);
  });

  app.delete('/auth/token', { schema: {} }, async (request, reply) => {
    const hash = tokenHashOf(request);
    await app.write(request.account.id, (tx) => tx.deleteFrom('tokens').where('hash', '=', hash).execute());
    return reply.code(204).send();
  });
}
