export const recording = {
  backgroundNotice: {
    title: 'Crownline is using your position',
    body: 'Your track, warnings and team keep running with the screen locked.',
  },
  start: 'Start',
  startLabel: 'Start recording',
  stop: 'Stop',
  stopLabel: 'Stop recording',
  arm: {
    title: 'Ready to fly',
    subtitle: 'Takeoff and landing are logged for you',
    confirm: 'Arm recording',
    position: 'Position',
    accuracy: 'Accurate to {accuracy}',
  },
  confirmStop: {
    title: 'Stop recording?',
    airborne: 'The flight ends here and is saved to your logbook.',
    armed: 'A takeoff will no longer be logged.',
    landed: 'Your flight is saved. Another takeoff will no longer continue it.',
    keepRecording: 'Keep going',
  },
  phase: {
    armed: 'Armed · waiting for takeoff',
    airborne: 'Airborne',
    landed: 'Landed · flight saved',
  },
  waitingForGps: 'Waiting for GPS',
  locationFailed: 'Position updates stopped',
  locationDenied: {
    title: 'Location is off',
    message:
      'Without your precise position, Crownline cannot record a flight or warn you. Allow it in Settings.',
  },
} as const;
