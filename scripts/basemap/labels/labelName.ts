/** Names that are not plain title case, or that residents know in a shorter form. */
const DISPLAY_NAMES: Record<string, string> = {
  'CENTRAL WATER CATCHMENT': 'Central Catchment',
  'DOWNTOWN CORE': 'City',
  HARBOURFRONT: 'HarbourFront',
  'ISTANA NEGARA': 'Istana',
  MACPHERSON: 'MacPherson',
  'ONE NORTH': 'one-north',
  'ONE-NORTH': 'one-north',
  'WESTERN WATER CATCHMENT': 'Western Catchment',
};

function convertToTitleCase(text: string): string {
  return text.toLowerCase().replace(/(?<=^|[ -])[a-z]/g, (initial) => initial.toUpperCase());
}

export function formatLabelName(upperCaseName: string): string {
  return DISPLAY_NAMES[upperCaseName] ?? convertToTitleCase(upperCaseName);
}
