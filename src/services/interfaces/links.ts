export interface Links {
  /** Resolves at hand-off, to false when no app can open `url`. */
  openUrl: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
}
