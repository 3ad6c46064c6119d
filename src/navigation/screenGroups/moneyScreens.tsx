export const moneyScreens = <></>;
