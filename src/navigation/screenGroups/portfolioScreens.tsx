import { LookbookScreen } from '../../screens/portfolio/LookbookScreen';
import { PortfolioMetricsScreen } from '../../screens/portfolio/PortfolioMetricsScreen';
import { PostDetailScreen } from '../../screens/portfolio/PostDetailScreen';
import { PostEditScreen } from '../../screens/portfolio/PostEditScreen';
import { ShareLinkScreen } from '../../screens/portfolio/ShareLinkScreen';
import { StudioScreen } from '../../screens/portfolio/StudioScreen';
import { FORM_OPTIONS, RootStack } from '../RootStack';

export const portfolioScreens = (
  <>
    <RootStack.Screen name="PostDetail" getComponent={() => PostDetailScreen} />
    <RootStack.Screen name="PostEdit" getComponent={() => PostEditScreen} options={FORM_OPTIONS} />
    <RootStack.Screen name="PortfolioMetrics" getComponent={() => PortfolioMetricsScreen} />
    <RootStack.Screen name="ShareLink" getComponent={() => ShareLinkScreen} />
    <RootStack.Screen name="Studio" getComponent={() => StudioScreen} />
    <RootStack.Screen name="Lookbook" getComponent={() => LookbookScreen} />
  </>
);
