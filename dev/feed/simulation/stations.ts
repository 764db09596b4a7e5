import type { StationLayerKey, StationReading } from '../../../core/weather/schemas';

type Station = Pick<StationReading, 'stationId' | 'name' | 'lat' | 'lon'>;

const FULL_STATIONS: Station[] = [
  { stationId: 'S06', name: 'Paya Lebar Meteorological Station', lat: 1.357, lon: 103.904 },
  { stationId: 'S23', name: 'Tengah Meteorological Station', lat: 1.3858, lon: 103.7119 },
  { stationId: 'S43', name: 'Kim Chuan Road', lat: 1.3406, lon: 103.8882 },
  { stationId: 'S44', name: 'Nanyang Avenue', lat: 1.3458, lon: 103.6817 },
  { stationId: 'S50', name: 'Clementi Road', lat: 1.3318, lon: 103.7762 },
  { stationId: 'S60', name: 'Artillery Avenue (Sentosa)', lat: 1.2504, lon: 103.8275 },
  { stationId: 'S102', name: 'Semakau Island', lat: 1.1902, lon: 103.7657 },
  { stationId: 'S104', name: 'Woodlands Avenue 9', lat: 1.4439, lon: 103.7854 },
  { stationId: 'S106', name: 'Jalan Noordin (Pulau Ubin)', lat: 1.4168, lon: 103.9673 },
  { stationId: 'S107', name: 'East Coast Park', lat: 1.3133, lon: 103.962 },
  { stationId: 'S109', name: 'Ang Mo Kio Avenue 5', lat: 1.3793, lon: 103.85 },
  { stationId: 'S111', name: 'Scotts Road', lat: 1.3106, lon: 103.8365 },
  { stationId: 'S115', name: 'Tuas South Avenue 3', lat: 1.2938, lon: 103.6184 },
  { stationId: 'S116', name: 'Pasir Panjang Terminal', lat: 1.2824, lon: 103.7545 },
  { stationId: 'S117', name: 'Banyan Road (Jurong Island)', lat: 1.2542, lon: 103.6741 },
  { stationId: 'S121', name: 'Old Choa Chu Kang Road', lat: 1.3738, lon: 103.7217 },
];

const STATIONS_WITHOUT_WIND: Station[] = [
  { stationId: 'S24', name: 'Changi Meteorological Station', lat: 1.3678, lon: 103.9823 },
  { stationId: 'S80', name: 'Sembawang Meteorological Station', lat: 1.4247, lon: 103.8201 },
];

const STATIONS_WITHOUT_TEMPERATURE: Station[] = [
  { stationId: 'S108', name: 'Marina Barrage', lat: 1.2799, lon: 103.8703 },
];

const RAIN_GAUGES: Station[] = [
  { stationId: 'S07', name: 'Macritchie Reservoir', lat: 1.3418, lon: 103.8339 },
  { stationId: 'S33', name: 'Jurong Pier Road', lat: 1.3082, lon: 103.71 },
  { stationId: 'S40', name: 'Mandai Lake Road', lat: 1.4067, lon: 103.7832 },
  { stationId: 'S64', name: 'Bukit Panjang Road', lat: 1.3823, lon: 103.7607 },
  { stationId: 'S66', name: 'Kranji Reservoir', lat: 1.4387, lon: 103.736 },
  { stationId: 'S77', name: 'Alexandra Road', lat: 1.2937, lon: 103.8127 },
  { stationId: 'S81', name: 'Punggol Central', lat: 1.4028, lon: 103.9095 },
  { stationId: 'S84', name: 'Tampines Avenue 5', lat: 1.3443, lon: 103.9441 },
  { stationId: 'S88', name: 'Toa Payoh North', lat: 1.3417, lon: 103.8515 },
  { stationId: 'S112', name: 'Lim Chu Kang Road', lat: 1.4388, lon: 103.7017 },
  { stationId: 'S113', name: 'Marine Parade Road', lat: 1.305, lon: 103.9112 },
  { stationId: 'S119', name: 'Nicoll Highway', lat: 1.295, lon: 103.8622 },
  { stationId: 'S129', name: 'Bedok Stadium', lat: 1.32575, lon: 103.93969 },
  { stationId: 'S208', name: 'Changi East Close', lat: 1.31363, lon: 104.00317 },
  { stationId: 'S209', name: 'Yishun Ring Road', lat: 1.42111, lon: 103.84472 },
  { stationId: 'S218', name: 'Bukit Batok Street 34', lat: 1.36491, lon: 103.75065 },
  { stationId: 'S302', name: 'Tengeh Reservoir', lat: 1.33813, lon: 103.66303 },
  { stationId: 'S307', name: 'Pulau Tekong Reservoir', lat: 1.41076, lon: 104.04156 },
];

const AIRPORTS: Station[] = [
  { stationId: 'WSAP', name: 'Paya Lebar Air Base', lat: 1.3604, lon: 103.9095 },
  { stationId: 'WSSL', name: 'Seletar Airport', lat: 1.419, lon: 103.8421 },
  { stationId: 'WSSS', name: 'Changi Airport', lat: 1.3667, lon: 103.9833 },
];

export const STATIONS_BY_LAYER: Record<StationLayerKey, Station[]> = {
  rainfall: [...FULL_STATIONS, ...STATIONS_WITHOUT_WIND, ...STATIONS_WITHOUT_TEMPERATURE, ...RAIN_GAUGES],
  temperature: [...FULL_STATIONS, ...STATIONS_WITHOUT_WIND],
  humidity: [...FULL_STATIONS, ...STATIONS_WITHOUT_WIND],
  wind: [...FULL_STATIONS, ...STATIONS_WITHOUT_TEMPERATURE],
  visibility: AIRPORTS,
};
