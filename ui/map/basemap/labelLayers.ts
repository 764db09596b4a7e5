import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { BasemapFontName } from '../../../assets/basemap/basemapAssets';
import type { MapColors } from '../../../theme/mapColors';
import { selectSourceLayer } from './basemapSource';
import { interpolateByZoom, matchProperty } from './expressions';

interface LabelStyle {
  font: BasemapFontName;
  /** Text sizes at zoom 9 and at zoom 13. */
  sizes: [number, number];
  color: string;
  haloColor: string;
  layout?: SymbolLayerSpecification['layout'];
}

type LabelKind = 'town' | 'island' | 'subzone' | 'nature' | 'sea' | 'water' | 'neighbour' | 'station';

/** MapLibre gives later layers priority when labels collide. A lower rank is a more prominent name. */
const LABEL_GROUPS: { kind: LabelKind; rank?: number; minZoom: number }[] = [
  { kind: 'subzone', minZoom: 12 },
  { kind: 'neighbour', rank: 3, minZoom: 10 },
  { kind: 'neighbour', rank: 2, minZoom: 9.4 },
  { kind: 'neighbour', rank: 1, minZoom: 0 },
  { kind: 'sea', minZoom: 8.7 },
  { kind: 'water', rank: 4, minZoom: 12.4 },
  { kind: 'water', rank: 3, minZoom: 12 },
  { kind: 'water', rank: 2, minZoom: 10.5 },
  { kind: 'nature', minZoom: 10 },
  { kind: 'island', rank: 2, minZoom: 9.8 },
  { kind: 'island', rank: 1, minZoom: 8.8 },
  { kind: 'town', rank: 3, minZoom: 10.8 },
  { kind: 'town', rank: 2, minZoom: 9.7 },
  { kind: 'town', rank: 1, minZoom: 0 },
];

function createLabelStyles(colors: MapColors): Record<LabelKind, LabelStyle> {
  const minorStyle = {
    font: 'FigtreeMedium',
    color: colors.secondaryLabel,
    haloColor: colors.labelHalo,
  } as const;
  const waterStyle = { font: 'FigtreeItalic', color: colors.waterLabel, haloColor: colors.sea } as const;
  return {
    town: {
      ...minorStyle,
      font: 'FigtreeSemiBold',
      sizes: [11, 15],
      color: colors.townLabel,
      // A town's name moves aside for a station marker instead of disappearing.
      layout: {
        'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
        'text-radial-offset': 0.3,
        'text-padding': 0,
      },
    },
    island: { ...minorStyle, sizes: [9.5, 14], layout: { 'text-max-width': 5 } },
    station: {
      ...minorStyle,
      sizes: [8, 11],
      layout: { 'text-variable-anchor': ['top', 'bottom', 'left', 'right'], 'text-radial-offset': 0.55 },
    },
    subzone: {
      ...minorStyle,
      sizes: [6, 9.5],
      color: colors.subzoneLabel,
      layout: { 'text-transform': 'uppercase', 'text-letter-spacing': 0.08, 'text-padding': 12 },
    },
    neighbour: {
      ...minorStyle,
      sizes: [10.5, 14],
      color: colors.foreignLabel,
      haloColor: colors.foreignLand,
      layout: { 'text-anchor': 'bottom', 'text-offset': [0, -0.3] },
    },
    nature: { font: 'FigtreeItalic', sizes: [10, 13], color: colors.parkLabel, haloColor: colors.park },
    water: { ...waterStyle, sizes: [11, 11], layout: { 'text-rotate': ['get', 'rotation'] } },
    sea: {
      ...waterStyle,
      sizes: [10.5, 16],
      layout: { 'text-rotate': ['get', 'rotation'], 'text-letter-spacing': 0.14, 'text-max-width': 20 },
    },
  };
}

function createTextProperties(
  style: LabelStyle,
): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [style.font],
      'text-size': interpolateByZoom([9, style.sizes[0]], [13, style.sizes[1]]),
      'text-max-width': 8,
      'text-line-height': 1.1,
      ...style.layout,
    },
    paint: { 'text-color': style.color, 'text-halo-color': style.haloColor, 'text-halo-width': 1.1 },
  };
}

export function createLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  const styles = createLabelStyles(colors);
  const stationLayer: SymbolLayerSpecification = {
    id: 'label-station',
    ...selectSourceLayer('stations'),
    ...createTextProperties(styles.station),
    filter: matchProperty('labelled', true),
    minzoom: 12,
  };
  const groupLayers = LABEL_GROUPS.map(({ kind, rank, minZoom }): SymbolLayerSpecification => ({
    id: `label-${kind}-${rank ?? 'all'}`,
    ...selectSourceLayer('labels'),
    ...createTextProperties(styles[kind]),
    filter:
      rank === undefined
        ? matchProperty('kind', kind)
        : ['all', matchProperty('kind', kind), matchProperty('rank', rank)],
    minzoom: minZoom,
  }));
  return [stationLayer, ...groupLayers];
}
