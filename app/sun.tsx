export { SunScreen as default } from '../ui/astronomy/sun/SunScreen';
