import { readFileSync } from 'node:fs';

/** `specifier` is a package name followed by the path of a file in that package. */
export function readPackageFile(specifier: string): Buffer {
  return readFileSync(new URL(import.meta.resolve(specifier)));
}

export function readPackageJson(specifier: string): unknown {
  return JSON.parse(readPackageFile(specifier).toString());
}
