export const money = {
  methods: { cash: 'Cash', card: 'Card', transfer: 'Transfer', other: 'Other' },
  payment: { method: 'Paid by' },
  pdfPreview: {
    errorTitle: 'Can’t show the preview',
    errorMessage: 'The PDF is ready. Share it to open it in another app.',
  },
} as const;
