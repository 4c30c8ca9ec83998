// What a member's browser may send.
import { z } from 'zod';
import { fieldErrors, fields, optional } from '../../domain/fields.js';
import { invalid } from '../errors.js';

// A malformed token or code is a wrong one, to be refused in its turn.
export const link = {
  token: z
    .string()
    .regex(/^[\w-]{22}$/)
    .catch(''),
  code: z.string().max(100).catch(''),
};

const details = {
  phone: optional(fields.phone),
  email: optional(fields.email),
  attemptId: optional(z.string().regex(/^[ -~]{1,100}$/)),
};
const pickedPerson = z.object({ memberId: fields.id, ...details });
const typedPerson = z.object({ name: fields.memberName, ...details });

// Not a route's schema, since "invalid" comes after the other refusals.
export function readPerson(submission) {
  const { data, error } = (submission.memberId ? pickedPerson : typedPerson).safeParse(submission);
  if (error) throw invalid(fieldErrors(error.issues));
  return data;
}
