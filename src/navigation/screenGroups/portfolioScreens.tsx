export const portfolioScreens = <></>;
