/** The iOS bundle id and the Android package name. */
export const APP_ID = "com.earshape.app";
