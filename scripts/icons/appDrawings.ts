import type { Drawing } from './drawing';

const CANVAS_SIZE = 1024;

interface TreeColors {
  outerArc: string;
  innerArc: string;
  trunk: string;
  rain: string;
}

const FULL_COLORS: TreeColors = {
  outerArc: '#8FDCF5',
  innerArc: '#3DBBEE',
  trunk: '#F4EEE3',
  rain: '#3DBBEE',
};
const WHITE_COLORS: TreeColors = { outerArc: '#FFF', innerArc: '#FFF', trunk: '#FFF', rain: '#FFF' };

/** Keeps the tree inside an adaptive icon's safe zone, a circle of 66 dp on a canvas of 108 dp. */
const ADAPTIVE_TREE_SCALE = 0.59;

/** `scale` is applied around the centre of the canvas. */
function drawTree({ outerArc, innerArc, trunk, rain }: TreeColors, scale: number): string {
  return `
    <g transform="translate(512 512) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-356 -10A364 364 0 0 1 356 -10" stroke="${outerArc}" stroke-width="72"/>
      <path d="M-238 -10A250 250 0 0 1 238 -10" stroke="${innerArc}" stroke-width="72"/>
      <path d="M0 300V-62M-8 230C-8 110 -62 66 -120 2M8 230C8 110 62 66 120 2" stroke="${trunk}" stroke-width="52"/>
      <path d="M-22 220C-22 270 -28 302 -50 326H50C28 302 22 270 22 220Z" fill="${trunk}" stroke="${trunk}" stroke-width="24"/>
      <path d="M-290 104l-20 62M-182 166l-20 62M310 104l-20 62M202 166l-20 62" stroke="${rain}" stroke-width="40"/>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x1="0.3" y1="0" x2="0.7" y2="1">
      <stop offset="0" stop-color="#1D447A"/>
      <stop offset="1" stop-color="#0F264D"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function createCanvas(...elements: string[]): Drawing {
  return { width: CANVAS_SIZE, height: CANVAS_SIZE, content: elements.join('') };
}

export const APP_ICON = createCanvas(drawBackground(0), drawTree(FULL_COLORS, 1));

export const TRANSPARENT_APP_IMAGES: { fileName: string; sizePx: number; drawing: Drawing }[] = [
  {
    fileName: 'adaptive-foreground.png',
    sizePx: 1024,
    drawing: createCanvas(drawTree(FULL_COLORS, ADAPTIVE_TREE_SCALE)),
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 1024,
    drawing: createCanvas(drawTree(WHITE_COLORS, ADAPTIVE_TREE_SCALE)),
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    drawing: createCanvas(drawTree(WHITE_COLORS, 1.2)),
  },
  {
    // A disc, because Android masks a splash icon to a circle.
    fileName: 'splash-icon.png',
    sizePx: 1024,
    drawing: createCanvas(drawBackground(CANVAS_SIZE / 2), drawTree(FULL_COLORS, 0.88)),
  },
  {
    fileName: 'logo.png',
    sizePx: 192,
    drawing: createCanvas(drawBackground(230), drawTree(FULL_COLORS, 1)),
  },
];
