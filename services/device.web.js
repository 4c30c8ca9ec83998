// What the app tells the browser about itself, and hears back.

// The language picks between Chinese and Japanese forms of a character, and a screen reader's voice.
export function dressWindow({ appearance, background, language, title }) {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = appearance === 'system' ? '' : appearance;
  root.style.background = background;
  document.title = title;
}

// Returns a function that stops the watch.
export function watchDevice({ onWake, onNetworkLost }) {
  const watch = new AbortController();
  const { signal } = watch;
  window.addEventListener('online', onWake, { signal });
  window.addEventListener('offline', onNetworkLost, { signal });
  document.addEventListener('visibilitychange', () => !document.hidden && onWake(), { signal });
  return () => watch.abort();
}
