export { NightSkyScreen as default } from '../ui/astronomy/nightSky/NightSkyScreen';
