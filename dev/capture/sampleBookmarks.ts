import type { Bookmark } from '../../core/bookmarks/bookmark';

export const OFFICE = { name: 'Office', lat: 1.284, lon: 103.851, rainAlert: true };

export const SAMPLE_BOOKMARKS: Partial<Bookmark>[] = [
  OFFICE,
  { name: 'Home', lat: 1.405, lon: 103.902, rainAlert: true },
  { name: 'Bedok Jetty', lat: 1.3063, lon: 103.9418 },
  { name: 'Jurong Lake Gardens', lat: 1.338, lon: 103.728 },
];

export const LONGEST_NAME = 'Sungei Buloh Wetland Reserve Main Bridge';
export const LONGEST_NOWCAST_TEXT = 'Heavy Thundery Showers with Gusty Winds';
