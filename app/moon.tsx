export { MoonScreen as default } from '../ui/astronomy/moon/MoonScreen';
