// Renders every icon file from one drawing: a 2×2 timetable whose last period is free.
import { fileURLToPath } from 'node:url';
import { Resvg } from '@resvg/resvg-js';
import { writeFile } from 'node:fs/promises';

const BLUE = '#2563EB';
const YELLOW = '#FCD34D';
const WHITE = '#FFFFFF';

/** @param {number} options.scale The size of the grid; below 1 it stays inside a launcher's mask. */
function drawLogo({ background = 'none', cornerRadius = 0, accent = YELLOW, scale = 1 }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
    <g transform="scale(${scale})" fill="${WHITE}">
      <rect x="-28" y="-28" width="25" height="25" rx="7"/>
      <rect x="3" y="-28" width="25" height="25" rx="7"/>
      <rect x="-28" y="3" width="25" height="25" rx="7"/>
      <circle cx="15.5" cy="15.5" r="12.5" fill="${accent}"/>
    </g>
  </svg>`;
}

const SQUARE = { background: BLUE };
const ROUNDED = { background: BLUE, cornerRadius: 28 };
const ICONS = [
  ['assets/icon.png', 1024, SQUARE],
  ['assets/adaptive-icon.png', 1024, { scale: 0.66 }],
  ['assets/monochrome-icon.png', 1024, { scale: 0.66, accent: WHITE }],
  ['assets/notification-icon.png', 96, { scale: 1.5, accent: WHITE }],
  ['assets/splash-icon.png', 512, ROUNDED],
  ['assets/favicon.png', 64, ROUNDED],
  ['public/apple-touch-icon.png', 180, SQUARE],
  ['public/icon-192.png', 192, ROUNDED],
  ['public/icon-512.png', 512, ROUNDED],
  ['public/icon-maskable-512.png', 512, { ...SQUARE, scale: 0.85 }],
];

for (const [fileName, size, options] of ICONS) {
  const image = new Resvg(drawLogo(options), { fitTo: { mode: 'width', value: size } }).render();
  await writeFile(fileURLToPath(new URL(`../${fileName}`, import.meta.url)), image.asPng());
}
