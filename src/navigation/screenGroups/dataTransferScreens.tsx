export const dataTransferScreens = <></>;
