// The caller's own account.
import { accountChanges } from '../../domain/schemas.js';
import { found } from '../errors.js';
import { accountJson } from './json.js';
import { updateAccount } from './queries.js';

export default async function accountRoutes(app) {
  app.get('/account', { schema: {} }, async ({ account }) => accountJson(app, account));

  app.patch('/account', { schema: { body: accountChanges } }, async ({ account, body }) => {
    const { language = account.language } = body;
    return accountJson(app, found(await app.write(account.id, (tx) => updateAccount(tx, account.id, { language }))));
  });

  app.delete('/account', { schema: {} }, async ({ account }, reply) => {
    await app.write(account.id, (tx) => tx.deleteFrom('accounts').where('id', '=', account.id).execute());
    app.sweeper.sweep();
    return reply.code(204).send();
  });
}
