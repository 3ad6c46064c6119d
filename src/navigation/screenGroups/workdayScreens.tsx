export const workdayScreens = <></>;
