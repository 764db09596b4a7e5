import { CONDITION_ICON_NAMES, createConditionSvg } from '../../assets/conditions/conditionDrawings';
import type { ConditionIconName } from '../../core/weather/conditions';
import type { ColorScheme } from '../../theme/colors';
import type { Drawing } from './drawing';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

const COLORS = {
  light: { halo: '#4F6885', arrow: '#0E6B93', pin: '#0E6B93', surface: '#FDFBF7', shadow: '#0C2547' },
  dark: { halo: '#0A1936', arrow: '#8FDCF5', pin: '#147CAB', surface: '#1B3258', shadow: '#000000' },
};
const WARNING_CARD_COLOR = '#F7C948';
const DANGER_CARD_COLOR = '#C43F3B';

/** The halo is the icon's alpha, blurred and then thresholded, because feMorphology gives square corners. */
function drawCondition(iconName: ConditionIconName, colorScheme: ColorScheme): Drawing {
  // The halo is dark in both schemes, so both use the drawing with light clouds.
  const { halo, shadow } = COLORS[colorScheme];
  const content = `
    <filter id="halo" filterUnits="userSpaceOnUse" x="0" y="0" width="28" height="28" color-interpolation-filters="sRGB">
      <feGaussianBlur in="SourceAlpha" stdDeviation="0.8"/>
      <feComponentTransfer result="outline"><feFuncA type="linear" slope="16" intercept="-0.6"/></feComponentTransfer>
      <feGaussianBlur stdDeviation="0.45" result="blurredOutline"/>
      <feFlood flood-color="${shadow}" flood-opacity="0.5"/>
      <feComposite in2="blurredOutline" operator="in" result="shadow"/>
      <feFlood flood-color="${halo}"/>
      <feComposite in2="outline" operator="in" result="halo"/>
      <feMerge><feMergeNode in="shadow"/><feMergeNode in="halo"/><feMergeNode in="SourceGraphic"/></feMerge>
    </filter>
    <g filter="url(#halo)">
      <svg x="1.5" y="1.5" width="25" height="25">${createConditionSvg(iconName, 'dark')}</svg>
    </g>`;
  return { width: 28, height: 28, content };
}

/** A disc in a margin of 2 that holds its shadow. The shadow has no offset, so the image can be rotated. */
function drawDisc(diameter: number, colorScheme: ColorScheme): Drawing {
  const { surface, shadow } = COLORS[colorScheme];
  const size = diameter + 4;
  const center = size / 2;
  const radius = diameter / 2;
  const content = `
    <filter id="blur"><feGaussianBlur stdDeviation="0.8"/></filter>
    <circle cx="${center}" cy="${center}" r="${radius + 0.2}" fill="${shadow}" opacity="0.36" filter="url(#blur)"/>
    <circle cx="${center}" cy="${center}" r="${radius}" fill="${surface}"/>
    <circle cx="${center}" cy="${center}" r="${radius - 0.5}" fill="none" stroke="#FFFFFF" stroke-opacity="0.25"/>`;
  return { width: size, height: size, content };
}

function drawWindArrow(colorScheme: ColorScheme): Drawing {
  const disc = drawDisc(28, colorScheme);
  const arrow = `
    <path d="M16 22.5V9.5M11.25 14.25L16 9.5L20.75 14.25" fill="none" stroke="${COLORS[colorScheme].arrow}"
      stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
  return { ...disc, content: disc.content + arrow };
}

/** The tip touches the bottom edge, for `icon-anchor: bottom`. */
function drawBookmarkPin(colorScheme: ColorScheme): Drawing {
  const { pin, shadow } = COLORS[colorScheme];
  const outline = 'M13 31.5C9.5 28 2.75 21.2 2.75 13A10.25 10.25 0 0 1 23.25 13C23.25 21.2 16.5 28 13 31.5Z';
  const content = `
    <g stroke-linejoin="round">
      <path d="${outline}" fill="none" stroke="${shadow}" stroke-opacity="0.2" stroke-width="5"/>
      <path d="${outline}" fill="none" stroke="#FFFFFF" stroke-width="3.6"/>
      <path d="${outline}" fill="${pin}"/>
      <path d="M9.75 9H16.25V18.25L13 15.75L9.75 18.25Z" fill="#FFFFFF" stroke="#FFFFFF" stroke-width="1.4"/>
    </g>`;
  return { width: 26, height: 34, content };
}

/** A 76 x 44 card, centred in a margin of 6 that holds its shadow. */
function drawRegionCard(color: string, colorScheme: ColorScheme): Drawing {
  const content = `
    <filter id="shadow" filterUnits="userSpaceOnUse" x="0" y="0" width="88" height="56" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="1.2" stdDeviation="1.9" flood-color="${COLORS[colorScheme].shadow}" flood-opacity="0.28"/>
    </filter>
    <rect x="6" y="6" width="76" height="44" rx="13" fill="${color}" filter="url(#shadow)"/>
    <rect x="6.25" y="6.25" width="75.5" height="43.5" rx="12.75" fill="none"
      stroke="#FFFFFF" stroke-opacity="0.25" stroke-width="0.5"/>`;
  return { width: 88, height: 56, content };
}

export function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the drawings by file name, without an extension. One drawing unit is one point. */
export function createMapDrawings(colorScheme: ColorScheme): Record<string, Drawing> {
  const conditionDrawings = CONDITION_ICON_NAMES.map(
    (iconName) => [convertToKebabCase(iconName), drawCondition(iconName, colorScheme)] as const,
  );
  return {
    ...Object.fromEntries(conditionDrawings),
    'station-bubble': drawDisc(30, colorScheme),
    'wind-arrow': drawWindArrow(colorScheme),
    'bookmark-pin': drawBookmarkPin(colorScheme),
    'region-card-normal': drawRegionCard(COLORS[colorScheme].surface, colorScheme),
    'region-card-warning': drawRegionCard(WARNING_CARD_COLOR, colorScheme),
    'region-card-danger': drawRegionCard(DANGER_CARD_COLOR, colorScheme),
  };
}
