export interface Push {
  /** Asks for the notification permission, and resolves to whether it is granted. */
  register(): Promise<boolean>;
}
