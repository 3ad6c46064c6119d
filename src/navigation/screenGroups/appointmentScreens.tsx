export const appointmentScreens = <></>;
