import path from 'node:path';

/** npm runs scripts in the package root, and sets INIT_CWD to the directory in which it was invoked. */
export function resolveArgumentPath(
  argumentPath: string,
  environment: NodeJS.Dict<string> = process.env,
): string {
  return path.resolve(environment.INIT_CWD ?? '.', argumentPath);
}

/** Prints the message without a stack trace. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
