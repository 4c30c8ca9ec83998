/* The page's frame, type and buttons. Sizes are in rem, so that they follow the reader's text size. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
html {
  font-size: 106.25%;
  -webkit-text-size-adjust: 100%;
}
/* Only this font follows the text size chosen in an iPhone's settings. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}
body {
  display: flex;
  flex-direction: column;
  max-width: 28rem;
  min-height: 100svh;
  margin: auto;
  padding: 20px 20px 8px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.35 -apple-system,
    BlinkMacSystemFont,
    Inter,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
:lang(ko) {
  word-break: keep-all;
}
:lang(ja) .verdict,
:lang(ja) .notice,
:lang(ja) .aside {
  word-break: auto-phrase;
}
:lang(zh) .verdict,
:lang(zh) .notice,
:lang(zh) .aside {
  word-break: keep-all;
}
.verdict,
.aside,
.notice,
#progress {
  text-wrap: balance;
}
main {
  flex: 1;
}
@media (min-width: 700px) {
  body {
    padding-top: 8vh;
  }
  main {
    flex: none;
  }
}
h1 {
  margin: 2px 0 4px;
  font-size: 1.8rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  margin-top: 22px;
  font-size: 1.1rem;
  font-weight: 600;
}
svg {
  flex: none;
  width: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
button {
  border: 0;
  background: none;
  color: var(--blue);
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}
button:active,
a:active {
  opacity: 0.7;
}
[aria-busy] {
  filter: brightness(0.8);
  cursor: progress;
}
/* The second half of a double tap must not land on a button of the next view. */
nav,
.verdict ~ *,
[tabindex] ~ .person {
  animation: untouchable 0.5s;
}
@keyframes untouchable {
  from,
  to {
    pointer-events: none;
  }
}
:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: 2px;
}
[tabindex='-1']:focus {
  outline: 0;
}
.quiet,
.hint,
.group,
dt {
  color: var(--quiet);
}
.hint {
  margin-top: 12px;
}
.card {
  padding: 0 16px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 1px 5px #0000001a;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  width: 100%;
  min-height: 54px;
  margin-top: 20px;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--button);
  color: var(--onButton);
  font-size: 1.06rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.soft {
  background: var(--quietButton);
  color: var(--blue);
}
.link {
  display: block;
  min-height: 44px;
  margin: 4px auto 0;
  padding: 0 12px;
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin: 20px -12px 0;
}
nav button {
  flex: auto;
  min-width: 44px;
  min-height: 44px;
  padding: 0 3px;
  font-size: 0.85rem;
}
nav [aria-current='true'] {
  color: var(--text);
  font-weight: 600;
}
#progress:not(:empty) {
  position: fixed;
  top: 16px;
  right: 16px;
  left: 16px;
  max-width: 26rem;
  margin: auto;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--text);
  color: var(--page);
  text-align: center;
}
