// Turns whatever a route throws into an answer, and logs the faults without anyone's data.
import { fieldErrors } from '../domain/fields.js';
import { invalid, Refusal } from './errors.js';

const issueOf = ({ instancePath, message }) => ({ path: instancePath.split('/').filter(Boolean), message });

// The refusal that answers an error. A fault of ours is logged by route pattern: an address can hold a check-in token.
export function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(fieldErrors(error.validation.map(issueOf)));
  if (error.statusCode === 413) return new Refusal('too_large', { limit: request.routeOptions.bodyLimit });
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid({ body: 'invalid' });
  request.server.output.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  return new Refusal('server_error');
}

export function replyWithError(error, request, reply) {
  const { status, code, details } = refusalFor(error, request);
  if (details?.retryAfter) reply.header('retry-after', details.retryAfter);
  reply.code(status).send({ error: code, ...details });
}
