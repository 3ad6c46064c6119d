export const messages = {
  sendConfirmation: 'Send confirmation',
  noPhone: 'Add a phone number to this client to text them.',
  confirmationSent: 'Confirmation sent {{sentAt}}',
  confirmationOutdated: 'The time changed after your last text. Send it again.',
  copied: 'This device can’t send texts, so the message was copied.',
} as const;
