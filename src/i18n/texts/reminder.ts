import { defineText } from '../defineText';

export const reminderText = defineText({
  en: {
    remindMe: 'Remind me to pack',
    when: (day: string, time: string) => `${day} at ${time}`,
    blocked: 'Notifications are off for this app.',
    openSettings: 'Open Settings',
    failed: 'The reminder couldn’t be set.',
    channel: 'Packing reminders',
    title: 'Time to pack',
    body: (plan: string) => `“${plan}” starts tomorrow.`,
  },
  de: {
    remindMe: 'Ans Packen erinnern',
    when: (day, time) => `${day} um ${time}`,
    blocked: 'Mitteilungen sind für diese App ausgeschaltet.',
    openSettings: 'Einstellungen öffnen',
    failed: 'Die Erinnerung ließ sich nicht einrichten.',
    channel: 'Pack-Erinnerungen',
    title: 'Zeit zum Packen',
    body: plan => `„${plan}“ beginnt morgen.`,
  },
  fr: {
    remindMe: 'Me rappeler de faire ma valise',
    when: (day, time) => `${day} à ${time}`,
    blocked: 'Les notifications sont désactivées pour cette app.',
    openSettings: 'Ouvrir les réglages',
    failed: 'Impossible de programmer le rappel.',
    channel: 'Rappels de valise',
    title: 'C’est l’heure de la valise',
    body: plan => `«\u00a0${plan}\u00a0» commence demain.`,
  },
  it: {
    remindMe: 'Ricordami di fare la valigia',
    when: (day, time) => `${day} alle ${time}`,
    blocked: 'Le notifiche per questa app sono disattivate.',
    openSettings: 'Apri le impostazioni',
    failed: 'Impossibile impostare il promemoria.',
    channel: 'Promemoria valigia',
    title: 'È ora di fare la valigia',
    body: plan => `“${plan}” inizia domani.`,
  },
});
