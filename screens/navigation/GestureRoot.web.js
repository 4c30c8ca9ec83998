// A browser handles its own gestures, and is spared the library's weight.
export { Fragment as default } from 'react';
