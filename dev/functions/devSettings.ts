/** The file beside the functions bundle. The emulator does not pass its environment to function discovery. */
export const DEV_SETTINGS_FILE_NAME = 'devSettings.json';

export interface DevSettings {
  inboxUrl: string;
  smtpPort: number;
}
