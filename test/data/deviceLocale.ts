export const device = { languages: ['en'], country: 'GB', hour12: false };
export const deviceLocale = () => device;
export const announceLanguage = () => {};
