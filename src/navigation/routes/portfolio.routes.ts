export type PortfolioRoutes = {
  PostDetail: { postId: string };
  PostEdit: { postId?: string; clientId?: string } | undefined;
  PortfolioMetrics: undefined;
  ShareLink: undefined;
  Studio: { postId?: string } | undefined;
  Lookbook: undefined;
};
