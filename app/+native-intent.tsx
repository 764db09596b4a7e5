export { redirectSystemPath } from '../ui/shell/redirectSystemPath';
