/** Android shows these names in its notification settings. */
export const notificationChannels = { alarm: 'Flight warnings', notice: 'Updates' } as const;
