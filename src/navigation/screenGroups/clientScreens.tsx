export const clientScreens = <></>;
