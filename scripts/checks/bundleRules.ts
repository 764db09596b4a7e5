const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_BYTES = 5.5 * BYTES_PER_MB;
const FORBIDDEN_MODULE_PATTERN = /^\/?(dev|scripts|server|test)\//;
const ENTRY_MODULE_PATTERN = /^\/?index\.ts$/;

interface Bundle {
  platform: string;
  sizeBytes: number;
  /** The source map's `sources`, which are relative to the repository root. */
  modulePaths: string[];
}

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / BYTES_PER_MB).toFixed(2)} MB`;
}

export function listBundleFailures({ platform, sizeBytes, modulePaths }: Bundle): string[] {
  const failures = modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}`);
  // With another path format, the rule above would match nothing.
  if (!modulePaths.some((modulePath) => ENTRY_MODULE_PATTERN.test(modulePath))) {
    failures.push(`The ${platform} source map does not list /index.ts`);
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    failures.push(
      `The ${platform} bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)} by ${sizeBytes - MAX_BUNDLE_BYTES} bytes`,
    );
  }
  return failures;
}
