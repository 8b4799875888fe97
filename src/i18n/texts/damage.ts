import { defineText } from '../defineText';

export const damageText = defineText({
  en: {
    readable: {
      title: 'Your data needs mending',
      hint: (contents: string) =>
        `The file that holds it is damaged. We could read ${contents}, and can move them to a new file. The damaged file is kept too.`,
    },
    unreadable: {
      title: 'Your data is damaged',
      hint: 'The file with your plans and pieces can’t be read. Whichever way you go on, it stays on this device with your photos.',
    },
    mend: 'Mend it',
    afresh: 'Start afresh',
  },
  de: {
    readable: {
      title: 'Deine Daten müssen repariert werden',
      hint: (contents: string) =>
        `Die Datei ist beschädigt. Wir konnten ${contents} lesen und können alles in eine neue Datei übertragen. Die alte bleibt erhalten.`,
    },
    unreadable: {
      title: 'Deine Daten sind beschädigt',
      hint: 'Die Datei mit deinen Plänen und Teilen lässt sich nicht lesen. Wie du auch weitermachst: Sie bleibt mit deinen Fotos auf diesem Gerät.',
    },
    mend: 'Reparieren',
    afresh: 'Neu anfangen',
  },
  fr: {
    readable: {
      title: 'Vos données sont à réparer',
      hint: (contents: string) =>
        `Leur fichier est endommagé. Nous avons pu lire ${contents}, et pouvons tout copier dans un nouveau fichier. L’ancien est conservé.`,
    },
    unreadable: {
      title: 'Vos données sont endommagées',
      hint: 'Le fichier qui les contient est illisible. Quel que soit votre choix, il reste sur cet appareil avec vos photos.',
    },
    mend: 'Réparer',
    afresh: 'Repartir de zéro',
  },
  it: {
    readable: {
      title: 'I tuoi dati vanno riparati',
      hint: (contents: string) =>
        `Il file è danneggiato. Abbiamo letto ${contents} e possiamo copiare tutto in un nuovo file. Quello vecchio viene conservato.`,
    },
    unreadable: {
      title: 'I tuoi dati sono danneggiati',
      hint: 'Il file che li contiene è illeggibile. Qualunque cosa tu scelga, resta su questo dispositivo con le tue foto.',
    },
    mend: 'Ripara',
    afresh: 'Ricomincia da capo',
  },
});
