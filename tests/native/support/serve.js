// The real server as a child of a Jest test, which cannot load it itself. It answers the test's messages.
import { startServer } from '../../support/server.js';

const server = await startServer({ env: { STORE: 'local' } });

const ANSWERS = {
  codeFor: server.codeFor,
  tokenFor: async (email) => (await server.signIn(email)).token,
  advanceClock: server.clock.advance,
};

process.on('message', async ([name, argument]) => process.send({ answer: await ANSWERS[name](argument) }));
process.on('disconnect', server.close);
process.send({ url: server.url });
