import type { ExpoConfig } from 'expo/config';
import * as v from 'valibot';

const httpsUrlSchema = v.pipe(v.string(), v.url(), v.startsWith('https://'));

const releaseVariablesSchema = v.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema,
  EXPO_PUBLIC_FEEDBACK_EMAIL: v.pipe(v.string(), v.email()),
  EXPO_PUBLIC_SOCIAL_LINKS: v.pipe(
    v.string(),
    v.parseJson(),
    v.record(v.string(), httpsUrlSchema),
    v.minEntries(1),
  ),
});

/** Stops a release build whose public variables are missing or malformed. */
export default function withReleaseCheck(config: ExpoConfig): ExpoConfig {
  if (process.env.APP_VARIANT !== 'release') {
    return config;
  }
  const { issues } = v.safeParse(releaseVariablesSchema, process.env);
  if (issues) {
    throw new Error(
      `Invalid release configuration; see docs/store_builds.md.\n${v.summarize(issues)}`,
    );
  }
  return config;
}
