// Which view a visit gets, and the words in it. An `outcome` is { kind, ...details } of the last check-in sent.
import { createInstance } from 'i18next';
import { fieldMessage } from '../../../domain/fields.js';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../domain/languages.js';
import { nameKey, nameOrder } from '../../../domain/names.js';
import { opensAt } from '../../../domain/sessions.js';
import { dateIn } from '../../../domain/time.js';
import { translationSettings } from '../../../locales/index.js';
import { doorStatus } from '../door.js';
import { dateWriter } from './dates.js';

// A leader may open the session ahead of its time.
const LONGEST_REFRESH_SECONDS = 30;

const i18n = createInstance();
i18n.init(translationSettings);

// Most strings take no values, so each of those is looked up once.
function translator(language) {
  const t = (key, replace) => i18n.t(key, { lng: language, replace });
  const plain = {};
  return (key, values) => (values ? t(key, values) : (plain[key] ??= t(key)));
}

const translators = Object.fromEntries(LANGUAGES.map((language) => [language, translator(language)]));

const secondsUntil = (instant, now) => Math.max(1, Math.ceil((instant - now) / 1000));

function fieldMessages({ kind, fields = {} }, t) {
  const worded = (code) => code && t(...fieldMessage(code));
  const nameMessage = fields.name === 'required' ? t('page.nameMissing') : worded(fields.name ?? fields.group);
  const messages = {
    code: kind === 'wrong_code' && t('page.wrongCode'),
    name: fields.memberId ? t('page.notOnRoster') : nameMessage,
    phone: worded(fields.phone),
    email: worded(fields.email),
  };
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}

// A one-tap button sends no name, and a pick that was refused is let go.
function refilled(typed, outcome, remembered) {
  if (outcome.fields?.memberId) return { ...typed, memberId: '', pickedName: '' };
  const name = !typed.name && remembered.find(({ id }) => id === typed.memberId)?.name;
  return name ? { ...typed, name, pickedName: name } : typed;
}

function formView({ outcome, now }, t) {
  const { candidates, retryAt } = outcome;
  const content = {
    view: 'form',
    errors: fieldMessages(outcome, t),
    waitSeconds: retryAt && secondsUntil(retryAt, now),
  };
  if (!candidates) return content;
  const looks = new Set(candidates.map(({ name, label }) => nameKey(`${name}/${label ?? ''}`)));
  const heading = candidates.length > 1 ? t('page.whichOne') : t('page.areYou', { name: candidates[0].name });
  return { ...content, heading, candidates, candidatesLookAlike: looks.size < candidates.length };
}

function earlyView({ door, now }, t, write) {
  const opens = opensAt(door);
  const isToday = dateIn(opens, door.timeZone) === dateIn(now, door.timeZone);
  return {
    view: 'early',
    heading: t(isToday ? 'page.early' : 'page.earlyOnDate', {
      time: write(opens, 'time'),
      date: write(opens, 'shortDate'),
    }),
    refreshSeconds: Math.min(secondsUntil(opens, now), LONGEST_REFRESH_SECONDS),
  };
}

function chooseView(scene, t, write) {
  const {
    door,
    now,
    outcome: { kind, name, checkedInAt },
  } = scene;
  if (kind === 'failed') return { view: 'failed', heading: t('page.failed') };
  if (!door) return { view: 'unknown', heading: t('page.unknown') };
  if (kind === 'done' || kind === 'already') {
    const heading = kind === 'done' ? t('page.done') : t('page.already');
    return { view: kind, heading, name, checkedInAt: write(checkedInAt, 'shortDate', 'time') };
  }
  const status = doorStatus(door, now);
  if (status === 'closed') return { view: 'closed', heading: t('page.closed') };
  return status === 'scheduled' ? earlyView(scene, t, write) : formView(scene, t);
}

// `scene` is a visit with its outcome, and with the door, remembered members and time where they are known.
export function pageContent(scene) {
  const { door, language, address, token, outcome, remembered = [], shown = '' } = scene;
  const t = translators[language];
  const write = dateWriter(language, door?.timeZone);
  const view = chooseView(scene, t, write);
  return {
    t,
    token,
    address,
    language,
    languages: Object.entries(LANGUAGE_NAMES),
    title: [view.heading, door?.title, door?.groupName].filter(Boolean).join(' · '),
    groupName: door?.groupName,
    sessionTitle: door?.title,
    startsAt: (dateStyle) => write(door.startsAt, dateStyle, 'time'),
    typed: { shown, ...refilled(scene.typed, outcome, remembered) },
    remembered: remembered.toSorted((a, b) => nameOrder(language)(a.name, b.name)),
    // Last, since Node 20 is ten times slower at an object that starts with a spread and then gains keys.
    ...view,
  };
}
