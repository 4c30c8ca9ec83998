// What one request to the page brings: its link, its language, what was typed and which button was pressed.
import { randomUUID } from 'node:crypto';
import Negotiator from 'negotiator';
import { z } from 'zod';
import { fields } from '../../../domain/fields.js';
import { preferredLanguage } from '../../../domain/languages.js';
import { link } from '../inputs.js';

export const LANGUAGE_COOKIE = 'language';

// Longer than any field allows, so a cut value is still refused.
const LONGEST_ECHO = 500;

const lenient = (field) => field.optional().catch(undefined);
const text = lenient(z.string().overwrite((value) => value.trimStart().slice(0, LONGEST_ECHO)));

// Nothing is refused here: the page answers whatever it is sent, and the check-in has its own order of refusals.
export const visitSchema = {
  params: z.object({ token: link.token }),
  querystring: z.object({ code: link.code, lang: lenient(fields.language) }),
};

export const formSchema = z
  .object({
    code: text,
    name: text,
    phone: text,
    email: text,
    memberId: text,
    pickedName: text,
    attemptId: text,
    shown: lenient(z.string()),
    switchTo: text,
    intent: text,
  })
  .catch({});

function typedInto({ code, pickedName = '', name = pickedName, memberId = '', phone = '', email = '', attemptId }) {
  // With scripts off, nothing else notices that a picked name was typed over.
  const pick = !pickedName || pickedName === name ? { memberId, pickedName } : { memberId: '', pickedName: '' };
  return { code, name, phone, email, ...pick, attemptId: attemptId || randomUUID() };
}

export function readVisit(request) {
  const { params, query, cookies } = request;
  const form = request.body ?? {};
  const chosen = [form.switchTo, query.lang].filter(Boolean);
  const language = preferredLanguage([
    ...chosen,
    cookies[LANGUAGE_COOKIE] ?? '',
    ...new Negotiator(request).languages(),
  ]);
  const code = form.code ?? query.code;
  const search = new URLSearchParams({ ...(code && { code }), ...(chosen.length > 0 && { lang: language }) });
  return {
    token: params.token,
    language,
    // The page's own address holds only the code that its visitor brought.
    address: `/c/${encodeURIComponent(params.token)}?${search}`,
    typed: typedInto({ ...form, code }),
  };
}
