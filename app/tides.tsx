export { TidesScreen as default } from '../ui/astronomy/tides/TidesScreen';
