/** Click options that keep consecutive clicks on one button from counting as a double tap. */
export const SLOW_CLICK = { delay: 320 };
