/** The tide data's licence requires the app to show this text. It must equal `attribution` in the table. */
export const TIDE_ATTRIBUTION =
  'Neaps tide database (https://github.com/openwatersio/tide-database). ' +
  'Source: Hart-Davis, M., Dettmering, D., Seitz, F. (2025), ' +
  'TICON-4: TIdal CONstants based on GESLA-4 sea-level records, SEANOE, https://doi.org/10.17882/109129. ' +
  'Licensed CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). ' +
  'Modified: see https://github.com/openwatersio/tide-database#modifications-to-source-data';

export const EPHEMERIS_ATTRIBUTION =
  'Sun, moon and planets are calculated with Astronomy Engine by Don Cross (MIT License).';
