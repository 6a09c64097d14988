export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface Links {
  /** Resolves to false if `url` is not https or no browser can open it. */
  openWebPage(url: string): Promise<boolean>;
  /** Resolves to false if the device has no mail app. */
  composeMail(draft: MailDraft): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
