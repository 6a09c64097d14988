import packageManifest from '../../../package.json';
import type { BuildConfig } from '../build_config';

interface BuildVariables {
  apiUrl?: string;
  feedbackEmail?: string;
  /** A JSON object of network names and addresses. */
  socialLinks?: string;
}

/** `plugins/with_release_check.ts` validates the values for a release build. */
export function parseBuildConfig({
  apiUrl,
  feedbackEmail,
  socialLinks,
}: BuildVariables): BuildConfig {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  const urlsByName: Record<string, string> = socialLinks ? JSON.parse(socialLinks) : {};
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    feedbackEmail: feedbackEmail ?? '',
    socialLinks: Object.entries(urlsByName).map(([name, url]) => ({ name, url })),
    version: packageManifest.version,
  };
}

export function readBuildConfig(): BuildConfig {
  // The bundler inlines only variables that are spelled out in full.
  return parseBuildConfig({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    feedbackEmail: process.env.EXPO_PUBLIC_FEEDBACK_EMAIL,
    socialLinks: process.env.EXPO_PUBLIC_SOCIAL_LINKS,
  });
}
