import { portfolioPhotos } from './portfolioPhotos';

export const portfolio = {
  ...portfolioPhotos,
} as const;
