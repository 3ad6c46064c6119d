export const appointments = {
  unknownClient: 'Client',
  status: { booked: 'Booked', completed: 'Completed', cancelled: 'Cancelled', noShow: 'No-show' },
} as const;
