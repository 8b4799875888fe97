import { defineText } from '../defineText';

const changes = (added: number, removed: number) =>
  [added > 0 && `+${added}`, removed > 0 && `−${removed}`].filter(Boolean).join(', ');

/** What other screens say about a packing list. */
export const packingStatusText = defineText({
  en: { outfitsChanged: (added: number, removed: number) => `Outfits changed: ${changes(added, removed)}` },
  de: { outfitsChanged: (added, removed) => `Looks geändert: ${changes(added, removed)}` },
  fr: { outfitsChanged: (added, removed) => `Looks modifiés\u00a0: ${changes(added, removed)}` },
  it: { outfitsChanged: (added, removed) => `Look cambiati: ${changes(added, removed)}` },
});
