import { SettingsError } from '../SettingsError.ts';

const SERVICES = {
  forecast: { host: 'api.open-meteo.com', path: '/v1/forecast' },
  archive: { host: 'archive-api.open-meteo.com', path: '/v1/archive' },
  geocoding: { host: 'geocoding-api.open-meteo.com', path: '/v1/search' },
};

export type ServiceName = keyof typeof SERVICES;

export interface OpenMeteoSettings {
  key: string | undefined;
  urls: Record<ServiceName, string>;
}

interface Given {
  origin: string | undefined;
  key: string | undefined;
  production: boolean;
}

export function readOpenMeteoSettings({ origin, key, production }: Given): OpenMeteoSettings {
  const urlOf = ({ host, path }: { host: string; path: string }) =>
    (origin?.replace(/\/+$/, '') ?? `https://${key ? 'customer-' : ''}${host}`) + path;
  const urls = {
    forecast: urlOf(SERVICES.forecast),
    archive: urlOf(SERVICES.archive),
    geocoding: urlOf(SERVICES.geocoding),
  };
  if (production && /^(?!customer-)(.+\.)?open-meteo\.com\.?$/.test(new URL(urls.forecast).hostname)) {
    throw new SettingsError(
      "Open-Meteo's free hosts are for non-commercial use only, and this app sells subscriptions. " +
        'In production, set OPEN_METEO_KEY to a paid key and leave OPEN_METEO_URL unset, ' +
        'or point OPEN_METEO_URL at an Open-Meteo server of your own.',
    );
  }
  return { key, urls };
}
