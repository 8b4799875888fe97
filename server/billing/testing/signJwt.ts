import { sign, type KeyObject } from 'node:crypto';

export function signJwt(header: object, payload: object, key: KeyObject): string {
  const signed = [header, payload].map(part => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
  return `${signed}.${sign('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
}
