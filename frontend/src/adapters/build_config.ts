interface SocialLink {
  /** The network's own name, such as `Instagram`. */
  name: string;
  url: string;
}

export interface BuildConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  feedbackEmail: string;
  socialLinks: SocialLink[];
  version: string;
}
