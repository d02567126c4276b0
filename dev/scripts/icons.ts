// Redraws the PNGs in app/assets/icons from mark.svg.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { ROOT } from './paths';

interface Picture {
  pixels: number;
  /** The mark's size, as a share of the picture's. */
  share: number;
  colors: [left: string, right: string];
  ground?: string;
}

const FOLDER = join(ROOT, 'app/assets/icons');
const AS_DRAWN: Picture['colors'] = ['#0B6B62', '#3FB3A3'];
const ON_ACCENT: Picture['colors'] = ['#FFFFFF', '#A5E8DC'];
const SILHOUETTE: Picture['colors'] = ['#FFFFFF', '#FFFFFF'];

// Android crops an adaptive icon to a circle of 61% of its width.
const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.64, colors: ON_ACCENT, ground: '#0B6B62' },
  adaptive: { pixels: 1024, share: 0.44, colors: ON_ACCENT },
  monochrome: { pixels: 1024, share: 0.44, colors: SILHOUETTE },
  splash: { pixels: 1024, share: 1, colors: AS_DRAWN },
  'splash-dark': { pixels: 1024, share: 1, colors: ['#EAF1F0', '#63D0C1'] },
  notification: { pixels: 96, share: 0.9, colors: SILHOUETTE },
};

const mark = await readFile(join(FOLDER, 'mark.svg'), 'utf8');

for (const [name, { pixels, share, colors, ground = 'none' }] of Object.entries(PICTURES)) {
  const inset = (pixels * (1 - share)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    <rect width="100%" height="100%" fill="${ground}"/>
    <g transform="translate(${inset} ${inset * 1.06}) scale(${share})">
      ${mark.replace(AS_DRAWN[0], colors[0]).replace(AS_DRAWN[1], colors[1])}
    </g>
  </svg>`;
  await writeFile(join(FOLDER, `${name}.png`), new Resvg(svg).render().asPng());
}
