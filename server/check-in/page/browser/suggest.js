// Offers names from the roster under the name field, and remembers which one was picked.
const TYPING_PAUSE = 100;

const byId = (id) => document.getElementById(id);

let offered = [];
let marked = -1;
let nextLookUp;

function mark(index) {
  marked = index;
  const options = [...byId('suggestions').children];
  options.forEach((option, at) => option.setAttribute('aria-selected', at === index));
  byId('name').setAttribute('aria-activedescendant', options[index]?.id ?? '');
}

function optionFor({ name, label }, index) {
  const option = byId('suggestion').content.firstChild.cloneNode(true);
  const typed = byId('name').value.trim().toLowerCase();
  const from = name.toLowerCase().indexOf(typed);
  const match = document.createElement('b');
  match.textContent = name.slice(from, from + typed.length);
  const parts = from < 0 ? [name] : [name.slice(0, from), match, name.slice(from + typed.length)];
  option.querySelector('bdi').append(...parts);
  option.querySelector('small').textContent = label;
  option.id = `suggestion-${index}`;
  option.onclick = () => pick(offered[index]);
  return option;
}

function offer(members) {
  const [field, list] = [byId('name'), byId('suggestions')];
  offered = members;
  list.textContent = '';
  list.append(...members.map(optionFor));
  list.hidden = members.length === 0;
  field.setAttribute('aria-expanded', !list.hidden);
  // A phone's keyboard would cover the list.
  if (list.getBoundingClientRect().bottom > visualViewport.height) field.scrollIntoView();
  mark(-1);
}

function setPicked(member) {
  const fields = byId('entry').elements;
  fields.memberId.value = member?.id ?? '';
  fields.pickedName.value = member ? fields.name.value : '';
  byId('contact').hidden = Boolean(member);
}

function pick(member) {
  byId('name').value = member.name;
  setPicked(member);
  offer([]);
  byId('send').focus();
}

async function lookUp(field) {
  if (!field.isConnected) return;
  const q = field.value;
  const query = new URLSearchParams({ token: byId('suggestions').dataset.token, code: byId('code').value, q });
  const members = await fetch(`/public/suggestions?${query}`)
    .then((reply) => (reply.ok ? reply.json() : []))
    .catch(() => []);
  // A late answer must not move the button from under a finger.
  if (document.activeElement === field && field.value === q) offer(members);
}

addEventListener('input', ({ target }) => {
  if (target.id !== 'name') return;
  setPicked();
  mark(-1);
  clearTimeout(nextLookUp);
  nextLookUp = setTimeout(lookUp, TYPING_PAUSE, target);
});

addEventListener('keydown', (event) => {
  // This Enter confirms a composition. Safari ends the composition first, so there only 229 tells.
  if (event.isComposing || event.keyCode === 229) {
    if (event.key === 'Enter') event.preventDefault();
    return;
  }
  if (event.target.id !== 'name' || byId('suggestions').hidden) return;
  if (event.key === 'ArrowDown') mark((marked + 1) % offered.length);
  else if (event.key === 'ArrowUp') mark((marked < 1 ? offered.length : marked) - 1);
  else if (event.key === 'Enter' && marked >= 0) pick(offered[marked]);
  else if (event.key === 'Escape') offer([]);
  else return;
  event.preventDefault();
});
