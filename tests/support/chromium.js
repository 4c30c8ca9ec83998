// Starts the system's Chromium, which may reach loopback and nothing else.
import { chromium } from 'playwright-core';
import which from 'which';

// A plain-http origin that is not localhost, as on a hall's Wi-Fi.
export const HALL_HOST = 'hall.test';

export const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, locale: 'en-US' };

function findChromium() {
  const names = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'].filter(Boolean);
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return path;
}

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP ${HALL_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
      '--no-proxy-server',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
    ],
  });
