// End-to-end tests write these localStorage entries to start a device in a given state.

/** A JSON object with the keys and values of the secure storage. */
export const SECRETS_STORAGE_KEY = 'crownline-secrets';
/** A JSON object with any of the fields of `DeviceSettings`. */
export const DEVICE_SETTINGS_STORAGE_KEY = 'crownline-simulator';
