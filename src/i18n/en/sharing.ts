export const sharing = {
  title: 'Share with family',
  thisVehicle: 'this vehicle',
  code: {
    description: 'Anyone who scans this can follow {{plate}} and see its alarms from now on.',
    replaced: 'New code created. The old one no longer works.',
  },
  noCode: {
    title: 'Let family follow along',
    message: 'A code lets them see where {{plate}} is and get its alarms. It works for 24 hours.',
    create: 'Create code',
  },
  full: {
    title: 'Member limit reached',
    message: '{{plate}} can have {{count}} members. Remove one to invite someone else.',
  },
  members: {
    title: 'Members',
    empty: 'Nobody has joined yet',
    emptyMessage: 'People who use the code show here.',
    joined: 'Joined {{day}}',
    remove: 'Remove {{name}}',
  },
  revoke: {
    title: 'Remove {{name}}?',
    message:
      'They stop seeing this vehicle right away. The current code stops working too, so they can’t rejoin with it.',
    confirm: 'Remove member',
  },
  leave: {
    action: 'Stop following this vehicle',
    title: 'Stop following {{plate}}?',
    message: 'You’ll no longer see its position or alarms. To follow it again, you’ll need a code.',
    confirm: 'Stop following',
    done: 'You no longer follow {{plate}}',
  },
  join: {
    share: {
      title: 'Scan share code',
      instruction: 'Ask the driver to open their vehicle in Sweepline and tap Share.',
      question: 'Follow this vehicle?',
      consequence: 'You’ll see its position and alarms. Its driver and company will see your name.',
      confirm: 'Follow vehicle',
      done: 'You now follow {{plate}}',
      alreadyMember: 'You already follow {{plate}}',
    },
    driver: {
      title: 'Join as a driver',
      instruction: 'Ask your fleet administrator for an invitation code.',
      question: 'Join as a driver?',
      consequence:
        'This is a company’s invitation. Its administrators will see your name and contact details, and can assign you a vehicle.',
      confirm: 'Join company',
      done: 'You’re now a driver at {{company}}',
    },
  },
} as const;
