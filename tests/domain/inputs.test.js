// Field rules, forms and the small rules about links, languages and plans.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isPrivateLink } from '../../domain/addresses.js';
import { applyMark } from '../../domain/attendance.js';
import { fieldErrors, fields } from '../../domain/fields.js';
import { birthdayParts, memberForm, sessionForm } from '../../domain/forms.js';
import { preferredLanguage } from '../../domain/languages.js';
import { currentPlan, trialDaysLeft } from '../../domain/plans.js';
import { DAY, HOUR } from '../../domain/time.js';

function outcome(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error ? fieldErrors(error.issues) : data;
}

test('phones, emails and codes are tidied as people type them', () => {
  assert.equal(outcome(fields.phone, '(213) 555.0100'), '213 555 0100');
  assert.equal(outcome(fields.phone, '０９０ー１２３４−５６７８'), '090-1234-5678');
  assert.equal(outcome(fields.email, ' Ann＠Example.org '), 'ann@example.org');
  assert.equal(outcome(fields.signInCode, ' １２３４ 5678'), '12345678');
  assert.deepEqual(outcome(fields.phone, '12345'), { body: 'phone' });
  for (const typed of ['ann@example', 'ann@example..org', 'a\x1b@example.org', 'a@example.org\nb', 'a@b.org, c@d.org'])
    assert.deepEqual(outcome(fields.email, typed), { body: 'email' });
});

test('a limit counts characters and is named in the refusal', () => {
  assert.equal(outcome(fields.memberName, '𠮷'.repeat(80)).length, 160);
  assert.deepEqual(outcome(fields.memberName, 'a'.repeat(81)), { body: 'too_long:80' });
  const typed = { title: ' ', date: '2027-02-30', time: '', durationMin: '4', repeats: true, weeks: '２７' };
  assert.deepEqual(outcome(sessionForm, typed), {
    title: 'required',
    date: 'date',
    time: 'required',
    durationMin: 'too_small:5',
    weeks: 'too_big:26',
  });
});

test('a birthday is whole or empty, real, and not in the future', () => {
  const form = memberForm({ members: [], today: '2027-01-06' });
  const read = (year, month, day) =>
    outcome(form, { name: 'Ann', birthday: { year, month, day }, memberSince: '2027-01-06', isNewVisitor: false })
      .birthday;
  assert.equal(read('１９４８', '3', '1'), '1948-03-01');
  assert.equal(read('', '', ''), null);
  assert.deepEqual([read('48', '3', '1'), read('1948', '', '1'), read('1949', '2', '29')], ['date', 'date', 'date']);
  assert.deepEqual([read('2027', '1', '6'), read('2027', '1', '7')], ['2027-01-06', 'future']);
  assert.deepEqual(birthdayParts('1948-03-01'), { year: '1948', month: '3', day: '1' });
});

test('marks end the same in whatever order they arrive', () => {
  const marks = fc.uniqueArray(fc.record({ removed: fc.boolean(), changedAt: fc.nat(1000) }), {
    minLength: 1,
    selector: ({ changedAt }) => changedAt,
  });
  fc.assert(
    fc.property(marks, (arrivals) => {
      const latest = [...arrivals].sort((a, b) => b.changedAt - a.changedAt)[0];
      assert.equal(arrivals.reduce((record, mark) => applyMark(record, mark), undefined).removed, latest.removed);
    }),
    { seed: 11 },
  );
});

test('private links are told from public ones', () => {
  const isPrivate = (host) => isPrivateLink(`http://${host}:3000/c/x`);
  for (const host of ['192.168.1.5', '10.0.0.2', '172.20.1.1', 'localhost', 'hall-pc', 'pi.local', '[fd00::1]'])
    assert.ok(isPrivate(host), host);
  for (const host of ['example.org', '172.32.0.1', '10.example.org', '[2001:db8::1]'])
    assert.ok(!isPrivate(host), host);
});

test('the language follows the first preference that we have', () => {
  const tags = [['zh-TW'], ['zh_HK'], ['zh-Hans-HK'], ['zh'], ['fr', 'ko-KR'], ['de']];
  assert.deepEqual(tags.map(preferredLanguage), ['zh-Hant', 'zh-Hant', 'zh-Hans', 'zh-Hans', 'ko', 'en']);
});

test('trial days round up, and the trial ends in Free', () => {
  const account = { plan: 'trial', trialEndsAt: 29 * DAY + HOUR };
  assert.equal(trialDaysLeft(account, 0), 30);
  assert.deepEqual(
    [-1, 0].map((ms) => currentPlan(account, account.trialEndsAt + ms)),
    ['trial', 'free'],
  );
});
