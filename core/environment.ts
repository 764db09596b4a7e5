export type Environment = Record<string, string | undefined>;

/** Trims every variable. An empty one counts as unset. */
export function trimEnvironment(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}
