import { PALETTES } from '../../src/constants/theme';

// Every drawing is centred on 0,0 in a square that is 100 wide.
const { skyTop, skyBottom, skyGold } = PALETTES.light;

const square = (half: number, attributes: string) =>
  `<rect x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" ${attributes}/>`;

const star = (radius: number, fill: string) =>
  [0, 45]
    .map(angle =>
      square(
        radius * Math.SQRT1_2,
        `fill="${fill}" transform="rotate(${angle})"`,
      ),
    )
    .join('');

const crescent = (radius: number, fill: string, ground: string) => `
  <circle r="${radius}" fill="${fill}"/>
  <circle cx="${radius * 0.32}" cy="${radius * -0.22}" r="${radius * 0.8}" fill="${ground}"/>`;

/** Paints the white parts of the shapes. */
const stencil = (shapes: string, color: string) =>
  `<mask id="stencil">${shapes}</mask>${square(50, `fill="${color}" mask="url(#stencil)"`)}`;

export const mark = (radius: number) =>
  stencil(
    star(radius, 'white') +
      star(radius * 0.87, 'black') +
      crescent(radius * 0.44, 'white', 'black'),
    skyGold,
  );

/** Solid, because a thin outline is lost in the status bar. */
export const solidMark = (radius: number) =>
  stencil(
    star(radius, 'white') + crescent(radius * 0.5, 'black', 'white'),
    'white',
  );

export const sky = (half: number, cornerRadius = 0) => `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
  </linearGradient>
  ${square(half, `rx="${cornerRadius}" fill="url(#sky)"`)}`;

export const markOnDisc = (radius: number) =>
  sky(radius, radius) + mark(radius * 0.72);

export const svgOf = (drawing: string, pixels: number) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">${drawing}</svg>`;
