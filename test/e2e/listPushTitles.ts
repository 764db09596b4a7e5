import type { DevBackend } from '../../dev/server/startDevBackend';

export function listPushTitles(backend: DevBackend) {
  return backend.listPushes().map(({ title }) => title);
}
