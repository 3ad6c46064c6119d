export type PortfolioRoutes = {
  PostDetail: { postId: string };
  /** `clientId` and `serviceName` prefill a new post. */
  PostEdit: { postId?: string; clientId?: string; serviceName?: string } | undefined;
  PortfolioMetrics: undefined;
  ShareLink: undefined;
  Studio: { postId?: string } | undefined;
  Lookbook: undefined;
};
