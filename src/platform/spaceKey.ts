/** Phones turn keys into presses themselves. */
export const pressOnSpace: (press: () => void) => object = () => ({});
