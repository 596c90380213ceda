export interface DeviceLocale {
  /** A BCP 47 tag, such as `de-CH`. */
  readonly languageTag: string;
  /** An ISO 3166-1 alpha-2 code, or null when the device reports no region. */
  readonly regionCode: string | null;
}
