/** The server cannot start as it is set up. The message is for the operator and says what to change. */
export class SettingsError extends Error {
  override name = 'SettingsError';
}
