// Measures the drawn chart and the scrolling matrix.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { becomes } from '../support/becomes.js';
import { leaderTests } from '../support/leader.js';
import { numberedNames, reportScene } from '../support/report-scene.js';
import { openReport } from '../support/report-screens.js';

const setUp = leaderTests();

const near = (actual, expected, what) =>
  assert.ok(Math.abs(actual - expected) <= 1.5, `${what}: ${actual}, not ${expected}`);

// Runs in the page.
function measureChart() {
  const all = (id, selector) => [...document.querySelectorAll(`[data-testid=${id}] ${selector}`)];
  function box(element) {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    return { top, bottom, left, right, x: (left + right) / 2, y: (top + bottom) / 2, text: element.textContent };
  }
  const isBar = (element) =>
    element.offsetHeight > 0 && getComputedStyle(element).backgroundColor.includes('0, 102, 214');
  const dots = all('trend-drawing', 'circle');
  return {
    counts: all('trend-axis-left', '> *').map(box),
    percents: all('trend-axis-right', '> *').map(box),
    bars: all('trend-drawing', 'div').filter(isBar).map(box),
    dots: dots.map(box),
    canvas: box(dots[0].ownerSVGElement),
    line: dots[0].ownerSVGElement.querySelector('path').getAttribute('d'),
    columns: [...document.querySelectorAll('[aria-label*="average rate"]')].map(box),
  };
}

test('bars and line points stand where their values say, at 0% and 100% too, with gaps between', async (t) => {
  const { server, open } = await setUp(t);
  server.clock.set('2027-12-20T12:00Z');
  const scene = await reportScene(server);
  const members = await scene.regulars(numberedNames(8));
  const cameByMonth = Object.entries({ 0: 8, 1: 0, 2: 3, 5: 4, 10: 1, 11: 8 });
  for (const [month, came] of cameByMonth)
    await scene.tick([await scene.sessionAt(Date.UTC(2027, month, 10))], members.slice(0, came));
  const app = await openReport(open, scene, 'trend');

  for (const width of [320, 1280]) {
    await app.page.setViewportSize({ width, height: 800 });
    await app.page.reload();
    await app.page.getByTestId('trend-drawing').waitFor();
    await app.page.waitForLoadState('networkidle');
    const { counts, percents, bars, dots, canvas, line, columns } = await app.page.evaluate(measureChart);
    assert.deepEqual(
      counts.map(({ text }) => text),
      ['8', '6', '4', '2', '0'],
    );
    assert.deepEqual(
      percents.map(({ text }) => text),
      ['100%', '75%', '50%', '25%', '0%'],
    );
    assert.ok(columns.length === 12 && counts[0].left >= 0 && percents[0].right <= width, 'all twelve fit');
    assert.equal(line.replace(/[^ML]/g, ''), 'MLLMML');
    assert.deepEqual([bars.length, dots.length], [5, 6]);

    const level = (axis, share) => axis.at(-1).y + (axis[0].y - axis.at(-1).y) * share;
    const corners = line.match(/[\d.]+ [\d.]+/g).map((corner) => corner.split(' ').map(Number));
    for (const [index, [month, came]] of cameByMonth.entries()) {
      const dot = dots[index];
      near(dot.x, columns[month].x, `dot ${month} across`);
      near(dot.y, level(percents, came / 8), `dot ${month} up`);
      near(canvas.left + corners[index][0], dot.x, `line ${month} across`);
      near(canvas.top + corners[index][1], dot.y, `line ${month} up`);
      assert.ok(
        dot.top > canvas.top && dot.bottom < canvas.bottom && dot.left > canvas.left && dot.right < canvas.right,
        'not clipped',
      );
      if (came === 0) continue;
      const bar = bars.shift();
      near(bar.x, columns[month].x, `bar ${month} across`);
      near(bar.bottom, level(counts, 0), `bar ${month} foot`);
      near(bar.top, level(counts, came / 8), `bar ${month} top`);
    }
  }

  await app.tap('March 2027: attendances 3, average rate 38%, sessions 1');
  for (const name of ['Attendances 3', 'Average rate 38%', 'Sessions 1']) await app.role('group', name).waitFor();
  await app.tap('Next month');
  await app.role('group', 'Average rate —').waitFor();
});

test('with 31 sessions and 300 members, names, dates and totals stay in view, and few rows are drawn', async (t) => {
  const { server, open } = await setUp(t);
  server.clock.set('2027-04-10T12:00Z');
  const scene = await reportScene(server);
  const [zoe] = await scene.regulars(['Zoe', ...numberedNames(299)]);
  const sessions = await Promise.all(
    Array.from({ length: 31 }, (_, day) => scene.sessionAt(Date.UTC(2027, 2, day + 1, 19))),
  );
  await scene.tick(sessions.slice(-1), [zoe]);
  const app = await openReport(open, scene, 'detail');
  const { page } = app;

  const isOnTop = (locator) =>
    locator.evaluateAll(([element]) => {
      const box = element?.getBoundingClientRect();
      return element?.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2));
    });
  await page.getByRole('table').hover();
  await becomes(() => page.mouse.wheel(3000, 3000).then(() => isOnTop(app.role('cell', '✓'))), true);

  const rows = page.getByRole('row');
  const lastDate = app.role('button', /Mar 31$/);
  const totals = [rows.nth(-2), rows.last()].map((row) => row.getByRole('cell').last());
  for (const part of [app.text('Zoe'), app.text('Name'), lastDate, ...totals])
    assert.ok(await isOnTop(part), `${part}`);
  assert.equal(await isOnTop(app.role('button', /Mar 1$/)), false);
  near((await app.role('cell', '✓').boundingBox()).x, (await lastDate.boundingBox()).x, 'the tick under its date');
  assert.ok((await rows.count()) < 150);

  await app.tap('Rate', 'tab');
  await app.sees('1 of 31');
  assert.ok((await app.text('0 of 31').count()) < 150);
});
