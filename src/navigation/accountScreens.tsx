export const signUpScreens = <></>;
export const paywallScreens = <></>;
export const reconnectScreens = <></>;
export const accountScreens = <></>;
