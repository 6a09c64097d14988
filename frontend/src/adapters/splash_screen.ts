/** The launch screen stays visible until `hide` is called. */
export interface SplashScreen {
  hide(): void;
}
