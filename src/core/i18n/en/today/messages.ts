export const messages = {
  sendConfirmation: 'Send confirmation',
  sendCancellation: 'Send cancellation',
  noPhone: 'Add a phone number to this client to text them',
  confirmationSent: 'Confirmation sent {{sentAt}}',
  confirmationOutdated: 'The time changed after your last text. Send it again.',
  copied: 'This device can’t send texts, so the message was copied.',
  // Single braces are filled by fillSmsTemplate, not by i18next.
  smsTemplates: {
    reminder:
      'Hi {firstName}, a reminder that you’re booked at {businessName} tomorrow, {date} at {time}. See you then!',
    birthday: 'Happy birthday, {firstName}! {businessName} wishes you a wonderful day.',
    rebookDue:
      'Hi {firstName}, {businessName} here. It’s about time for your next visit. Reply here, or pick a time at {{pageUrl}}',
    requestReply: 'Hi {firstName}, {businessName} here. Thank you for your booking request! ',
    moved:
      'Hi {firstName}, your appointment at {businessName} has moved to {date} at {time}. See you then!',
    cancellation:
      'Hi {firstName}, your appointment at {businessName} on {date} at {time} is cancelled. You can book another time at {{pageUrl}}',
    acceptOtherTime:
      'Hi {firstName}, {businessName} here. I can’t do the time you asked for, so I’ve saved {date} at {time} for you instead. Does that work?',
    decline:
      'Hi {firstName}, {businessName} here. Thank you for your request. I’m sorry, I can’t do {date} at {time}. You can pick another time at {{pageUrl}}',
    declinePassed:
      'Hi {firstName}, {businessName} here. I’m sorry I missed your request for {date}. You can pick another time at {{pageUrl}}',
  },
  template: {
    title: 'Message template',
    label: 'Confirmation text',
    hint: 'It opens in your messages app, where you can still edit it.',
    preview: 'What Maya would get',
    exampleName: 'Maya Chen',
    placeholdersLabel: 'Filled in for each client',
    placeholders: {
      firstName: 'First name',
      date: 'Date',
      time: 'Time',
      businessName: 'Business name',
    },
    unknownPlaceholder: '{{token}} can’t be filled in. Remove it, or use the buttons below.',
    reset: 'Use the standard text',
    save: 'Save template',
    saved: 'Template saved',
  },
} as const;

export const reminders = {
  title: 'Reminders',
  entry: 'Remind tomorrow’s clients',
  ready_one: '1 text ready to send',
  ready_other: '{{count}} texts ready to send',
  missingPhones_one: '1 client has no phone number',
  missingPhones_other: '{{count}} clients have no phone number',
  allReminded: 'Everyone has been reminded',
  progress: '{{remindedCount}} of {{totalCount}} reminded',
  tomorrow: 'Tomorrow, {{date}}',
  send: 'Text {{firstName}}',
  sendAgain: 'Text {{firstName}} again',
  skip: 'Skip',
  markReminded: 'Mark as reminded',
  markNotReminded: 'Mark as not reminded',
  addPhone: 'Add a number',
  everyone: 'Everyone tomorrow',
  status: { reminded: 'Reminded', noPhone: 'No phone' },
  finished: {
    all: 'All set. Everyone has been reminded.',
    partial_one: '1 client wasn’t reminded. Tap their name to go back.',
    partial_other: '{{count}} clients weren’t reminded. Tap a name to go back.',
  },
  empty: {
    title: 'Nobody to remind',
    message: 'Once tomorrow has appointments, their texts are ready here.',
  },
} as const;
