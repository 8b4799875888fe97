/** The addresses of the picked photos that the app has let go of. */
export const released: string[] = [];

export const releasePicked = async ({ uri }) => void released.push(uri);
