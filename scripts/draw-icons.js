// Draws the icons in assets/: a QR code's three corner squares, with a tick for the fourth.
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { PALETTES } from '../constants/palette.js';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const BLUE = channels(PALETTES.light.button);
const WHITE = channels(PALETTES.light.onButton);

// A shape is a function from a point to its distance outside the edge, negative within.
function roundedSquare(x, y, half, radius) {
  const [across, down] = [x, y].map((offset) => Math.abs(offset) - half + radius);
  return Math.hypot(Math.max(across, 0), Math.max(down, 0)) + Math.min(Math.max(across, down), 0) - radius;
}

function stroke(x, y, [fromX, fromY], [toX, toY]) {
  const [runX, runY] = [toX - fromX, toY - fromY];
  const along = Math.min(1, Math.max(0, ((x - fromX) * runX + (y - fromY) * runY) / (runX ** 2 + runY ** 2)));
  return Math.hypot(x - fromX - along * runX, y - fromY - along * runY) - 0.1;
}

const corner = (x, y) => Math.min(Math.abs(roundedSquare(x, y, 0.37, 0.17)) - 0.07, roundedSquare(x, y, 0.16, 0.06));

// It fills the square from -1 to 1.
const mark = (x, y) =>
  Math.min(
    corner(x + 0.56, y + 0.56),
    corner(x - 0.56, y + 0.56),
    corner(x + 0.56, y - 0.56),
    stroke(x, y, [0.22, 0.6], [0.46, 0.85]),
    stroke(x, y, [0.46, 0.85], [0.9, 0.28]),
  );

// `share` is the mark's part of the width. With a `tileRadius` it stands on a blue tile.
function draw(name, { size, share, tileRadius }) {
  const image = new PNG({ width: size, height: size });
  const coverage = (distance) => Math.min(1, Math.max(0, 0.5 - (distance * size) / 2));
  for (let pixel = 0; pixel < size * size; pixel += 1) {
    const [x, y] = [pixel % size, Math.floor(pixel / size)].map((place) => (2 * place + 1) / size - 1);
    const ink = coverage(mark(x / share, y / share) * share);
    const onTile = () => [
      ...BLUE.map((blue, channel) => blue + (WHITE[channel] - blue) * ink),
      255 * coverage(roundedSquare(x, y, 1, tileRadius)),
    ];
    image.data.set((tileRadius === undefined ? [...WHITE, 255 * ink] : onTile()).map(Math.round), 4 * pixel);
  }
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), PNG.sync.write(image));
}

draw('icon', { size: 1024, share: 0.58, tileRadius: 0 });
// Android crops this to a circle or a square, and only the middle 61% is sure to stay.
draw('mark', { size: 1024, share: 0.42 });
draw('favicon', { size: 96, share: 0.7, tileRadius: 0.4 });
draw('notification', { size: 96, share: 0.84 });
