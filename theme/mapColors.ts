import type { ColorScheme } from './colors';

const LIGHT_MAP_COLORS = {
  sea: '#CBD9E2',
  shallows: '#DAE5EB',
  coast: '#9DB3C2',
  land: '#F6F0E4',
  foreignLand: '#E6E6E0',
  foreignCoast: '#BFCCD4',
  park: '#DCE7CD',
  airport: '#ECE6DE',
  runway: '#CFC9C4',
  areaBoundary: '#E2D7C4',
  subzoneBoundary: '#EAE1D1',
  railStation: '#FFFFFF',
  townLabel: '#1B2A4A',
  secondaryLabel: '#56617A',
  subzoneLabel: '#726C60',
  foreignLabel: '#5C6876',
  waterLabel: '#386485',
  parkLabel: '#55724A',
  labelHalo: '#F6F0E4',
  railLines: { NSL: '#D9887E', EWL: '#7DB596', NEL: '#B590C2', CCL: '#E5B570', DTL: '#7FA3D1' },
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  sea: '#091326',
  shallows: '#112342',
  coast: '#465E90',
  land: '#243556',
  foreignLand: '#18233B',
  foreignCoast: '#243454',
  park: '#244052',
  airport: '#2B3C5F',
  runway: '#475980',
  areaBoundary: '#35476D',
  subzoneBoundary: '#2E4064',
  railStation: '#223252',
  townLabel: '#EEF2FA',
  secondaryLabel: '#B2BFD8',
  subzoneLabel: '#8F9EBD',
  foreignLabel: '#8A99B6',
  waterLabel: '#6688BA',
  parkLabel: '#83B5AC',
  labelHalo: '#1A2845',
  railLines: { NSL: '#955F6B', EWL: '#43817B', NEL: '#77629F', CCL: '#917C5C', DTL: '#4A71B0' },
};

export const MAP_COLORS: Record<ColorScheme, MapColors> = { light: LIGHT_MAP_COLORS, dark: DARK_MAP_COLORS };
