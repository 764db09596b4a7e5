import { z } from 'zod';
import { type Environment, trimEnvironment } from '../core/environment';

// The intersection of Apple's and Android's rules: no hyphen and no underscore.
const APP_IDENTIFIER_PATTERN = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;

const buildSettingsSchema = z.object({
  APP_IDENTIFIER: z
    .string()
    .regex(APP_IDENTIFIER_PATTERN, 'Expected dot-separated letters and digits, such as com.example.raintree')
    .default('sg.raintree.app'),
  APP_BUILD_NUMBER: z.coerce.number('Expected a positive integer').int().positive().default(1),
  APPLE_TEAM_ID: z.string().optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
});
type BuildSettings = z.infer<typeof buildSettingsSchema>;

export function parseBuildSettings(environment: Environment): BuildSettings {
  const result = buildSettingsSchema.safeParse(trimEnvironment(environment));
  if (!result.success) {
    throw new Error(`Invalid build settings.\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
