/** Under test the app never leaves the front. */
export const onForegroundChange = () => () => {};
