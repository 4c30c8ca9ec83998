// Lets the web version reopen offline. Browsers offer this on https and localhost only.

// Once the page has its script and fonts, the worker takes them from the browser's cache, not the network.
addEventListener('load', () => document.fonts.ready.then(() => navigator.serviceWorker?.register('/sw.js')));
