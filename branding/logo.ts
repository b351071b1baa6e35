/** The app icon with rounded corners, as an image source of 96 points or less. */
export const logoImage: number = require("./images/logo.png");
