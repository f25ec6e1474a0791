export const notifications = {
  channels: { sos: 'SOS calls', alarms: 'Vehicle alarms', notices: 'Notices' },
  banner: { dismiss: 'Dismiss', dismissAll: 'Dismiss all', more: '+{{count}} more' },
  permission: {
    title: 'Know the moment it happens',
    message: 'Allow notifications so Sweepline can reach you while the app is closed.',
    blockedTitle: 'Notifications are off',
    blockedMessage:
      'Until you allow them in Settings, you’ll only see these while Sweepline is open.',
    allow: 'Turn on notifications',
    examples: {
      sos: 'A driver needs help',
      alarms: 'Speeding, a removed tracker and more',
      notices: 'News from the command centre',
    },
  },
} as const;
