// The refusals that a caller can get, and the faults that stop a command.

const STATUS = {
  invalid: 400,
  unauthorized: 401,
  closed: 403,
  wrong_code: 403,
  plan_required: 403,
  owner_only: 403,
  bad_receipt: 403,
  not_found: 404,
  already: 409,
  ambiguous: 409,
  not_open: 409,
  past_deadline: 409,
  has_attendance: 409,
  too_large: 413,
  too_many: 429,
  server_error: 500,
  store_unavailable: 503,
  mail_unavailable: 503,
};

// Answered as { error: code, ...details }. A `retryAfter` detail, in seconds, also becomes the header.
export class Refusal extends Error {
  constructor(code, details) {
    super(code);
    this.code = code;
    this.status = STATUS[code];
    this.details = details;
  }
}

export const invalid = (fields) => new Refusal('invalid', { fields });

export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

// Its message is the one line that the person who runs the server gets.
export class SetupError extends Error {}
