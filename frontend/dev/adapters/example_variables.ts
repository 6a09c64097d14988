/** Build configuration for development. A release build supplies its own values. */
export const EXAMPLE_VARIABLES = {
  EXPO_PUBLIC_FEEDBACK_EMAIL: 'feedback@example.org',
  EXPO_PUBLIC_SOCIAL_LINKS: JSON.stringify({
    Instagram: 'https://example.org/instagram',
    Facebook: 'https://example.org/facebook',
    YouTube: 'https://example.org/youtube',
  }),
};
