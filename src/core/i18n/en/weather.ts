export const weather = {
  models: {
    icon_d2: 'ICON-D2',
    arome: 'AROME',
    ukmo_uk: 'UKMO UK',
    icon_eu: 'ICON-EU',
    ukmo_global: 'UKMO Global',
    ecmwf: 'ECMWF',
    gfs: 'GFS',
  },
  qnh: {
    title: 'Pressure setting',
    field: 'QNH',
    sources: { manual: 'Set', weather: 'Model', fallback: 'Std' },
    current: {
      manual: 'You set {value} {age}.',
      report: '{value} from {station}, {distance} away, {age}.',
      weather: '{value} from the weather model, fetched {age}.',
      fallback:
        'No QNH is known, so standard pressure {value} is used. Your altitude may be far off.',
    },
    fallbackPill: 'No QNH · using {value}',
    methods: { label: 'Set by', pressure: 'Pressure', elevation: 'Elevation' },
    elevation: 'Field elevation',
    elevationHint: 'Sets the QNH so that the altimeter reads this here.',
    set: 'Set QNH',
    useAutomatic: 'Use automatic QNH',
  },
  empty: { title: 'No forecast yet', message: 'The wind at each height will appear here.' },
} as const;
