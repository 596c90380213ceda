export const subscription = {
  title: 'Crownline Pro',
  plans: {
    trialAvailable: 'Try it free for 7 days',
    trial: { one: 'Trial · 1 day left', other: 'Trial · {count} days left' },
    trialEnded: 'Your trial has ended',
    pro: 'Pro is active',
  },
  messages: {
    trialAvailable: 'No payment details needed.',
    trial: 'Everything is included until {date}.',
    trialEnded: 'Your flights stay readable, and a flight or team in progress carries on.',
    pro: 'Soft landings.',
  },
  benefits: {
    title: 'Included',
    recording: 'Record every flight',
    recordingDetail: 'Automatic takeoff and landing, with warnings and gas alarms.',
    team: 'Lead a team',
    teamDetail: 'Live positions and push-to-talk. Your crew joins for free.',
    exports: 'Export your logbook',
    exportsDetail: 'GPX, KML and spreadsheets.',
  },
  addon: {
    title: 'Crew add-on',
    slots: 'Team of {count}',
    detail: 'The add-on makes room for {max}, you included.',
    owned: 'The largest team, you included.',
    buy: 'Add crew slots · {price}',
  },
  startTrial: 'Start free trial',
  buy: 'Get Pro · {price}',
  restore: 'Restore purchases',
  restored: 'Your plan is up to date.',
  noStore: {
    title: 'Purchases are not available',
    message:
      'This version has no store. Whoever runs your Crownline server can give you Pro; then tap Restore purchases.',
  },
} as const;
