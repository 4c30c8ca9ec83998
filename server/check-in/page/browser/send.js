// Sends the page's forms without leaving it, again and again until the server answers, and shows the answer.
const SECOND = 1000;
const PATIENCE = 8 * SECOND;
const SECONDS_BETWEEN_TRIES = 5;

const byId = (id) => document.getElementById(id);
const pause = (time) => new Promise((resolve) => setTimeout(resolve, time));
const viewOf = (page) => page.body.dataset.view;

// The one thing that the page is doing. Starting another ends it; typing ends its retries.
let errand = {};

const goesOn = (mine) => errand === mine && !mine.edited;

function lookIdle() {
  errand.button?.removeAttribute('aria-busy');
  byId('progress').textContent = '';
}

function begin(details) {
  lookIdle();
  errand = details;
  errand.button?.setAttribute('aria-busy', 'true');
  return errand;
}

function report(progress) {
  byId('progress').textContent = byId('progress').dataset[progress];
}

// Undefined when no page of ours came back: no signal, a fault, or a Wi-Fi's own sign-in page.
async function load(body, patience = PATIENCE) {
  const request = new AbortController();
  setTimeout(() => request.abort(), patience);
  try {
    const reply = await fetch(byId('entry').action, {
      method: body ? 'POST' : 'GET',
      headers: { prefer: 'return=minimal' },
      body,
      signal: request.signal,
    });
    const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
    return reply.status < 500 && viewOf(page) ? page : undefined;
  } catch {
    return undefined;
  }
}

function show(page) {
  const leavesForm = viewOf(document) === 'form' && viewOf(page) !== 'form';
  const first = page.querySelector('[autofocus]');
  first?.removeAttribute('autofocus');
  document.title = page.title;
  document.documentElement.lang = page.documentElement.lang;
  document.body.replaceWith(page.body);
  history[leavesForm ? 'pushState' : 'replaceState'](null, '', byId('entry').action);
  scrollTo(0, 0);
  first?.focus();
  if (first?.id === 'code') first.select();
  carryOn();
}

async function send(body, button) {
  const mine = begin({ button, sent: String(body) });
  const slow = setTimeout(() => goesOn(mine) && report('sending'), SECOND / 2);
  for (let tries = 1; goesOn(mine); tries += 1) {
    const page = await load(body, Math.min(tries, 3) * PATIENCE);
    clearTimeout(slow);
    if (errand !== mine) return;
    if (page) return show(page);
    if (goesOn(mine)) report('retrying');
    await pause(Math.min(tries, SECONDS_BETWEEN_TRIES) * SECOND);
  }
}

// It also tries before the time is up: that costs nothing, and the leader may have raised the limit.
async function countDown(mine, clock) {
  const body = new URLSearchParams(new FormData(byId('entry')));
  let left = Number(clock.dataset.seconds);
  byId('send-by-hand').hidden = true;
  while (goesOn(mine)) {
    clock.textContent = clock.dataset.text.replace('#', left);
    await pause(SECOND);
    left -= 1;
    if (!goesOn(mine) || left % SECONDS_BETWEEN_TRIES) continue;
    const page = await load(body);
    const stillWaiting = page?.getElementById('countdown');
    if (errand === mine && page && !stillWaiting) return show(page);
    left = stillWaiting ? Number(stillWaiting.dataset.seconds) : left || SECONDS_BETWEEN_TRIES;
  }
}

async function awaitOpening(mine) {
  while (goesOn(mine)) {
    await pause(SECONDS_BETWEEN_TRIES * SECOND);
    const page = !document.hidden && (await load());
    if (errand === mine && page && viewOf(page) !== 'early') show(page);
  }
}

function carryOn() {
  const mine = begin({});
  if (byId('countdown')) countDown(mine, byId('countdown'));
  if (viewOf(document) === 'early') awaitOpening(mine);
}

// Enter in a field clicks the form's button too. Older iPhones do not say which button caused a submit.
addEventListener('click', (event) => {
  const button = event.target.closest('button');
  if (!button) return;
  event.preventDefault();
  const body = new URLSearchParams(new FormData(button.form));
  if (button.name) body.set(button.name, button.value);
  if (errand.edited || errand.sent !== String(body)) send(body, button);
});

// Half of a corrected name must never be sent by itself.
addEventListener('input', () => {
  errand.edited = true;
  lookIdle();
  byId('countdown')?.parentNode.remove();
  byId('entry').elements.shown.value = '';
});

// Back from a result gives an empty form, and with it a new attempt.
addEventListener('popstate', () => send());

carryOn();
