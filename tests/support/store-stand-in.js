// What the stand-ins for both app stores share: a loopback server that can be slow or down, and a key file.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';

export async function startStandIn(keyFileText, addRoutes) {
  const folder = await mkdtemp(join(tmpdir(), 'store-'));
  const server = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 1000 } });
  const standIn = {
    keyFile: join(folder, 'key'),
    calls: [],
    // Given a request's URL, returns a status to fail with, 'silence', or nothing.
    fault: () => undefined,
    stop: () => Promise.all([server.close(), rm(folder, { recursive: true, force: true })]),
  };
  server.register(formBody);
  server.addHook('onRequest', (request, reply, proceed) => {
    standIn.calls.push(request.url);
    const fault = standIn.fault(request.url);
    if (!fault) proceed();
    else if (fault !== 'silence') reply.code(fault).send();
  });
  addRoutes(server);
  await writeFile(standIn.keyFile, keyFileText);
  standIn.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return standIn;
}
