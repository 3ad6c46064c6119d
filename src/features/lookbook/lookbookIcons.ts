export const LOOKBOOK_ICONS = {
  icon: 'book-open-page-variant-outline',
  sideIcons: ['image-outline', 'qrcode'],
} as const;
