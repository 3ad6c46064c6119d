export const TEST_LOGINS = [
  {
    description: 'Pro, with a full salon',
    email: 'pro@foilio.test',
    businessName: 'Juniper Hair',
    handle: 'juniper-hair',
    plan: 'pro',
    hasSalonData: true,
  },
  {
    description: 'Free, empty',
    email: 'free@foilio.test',
    businessName: 'Fresh Start Studio',
    handle: 'fresh-start',
    plan: 'free',
    hasSalonData: false,
  },
] as const;
