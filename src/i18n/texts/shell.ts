import { defineText } from '../defineText';

export const shellText = defineText({
  en: {
    otherTab: {
      title: 'Open in another tab',
      hint: 'Your wardrobe can be open in one tab at a time. Close the other one and this tab carries on by itself.',
    },
    newer: {
      title: 'Please update the app',
      hint: 'Your data was saved by a newer version. It is untouched, and opens again after the update.',
    },
    unopened: {
      title: 'Your data didn’t open',
      hint: 'Nothing was deleted. Try again, and check that the device has free space and lets the app store data.',
    },
    crashed: { title: 'A stitch came loose', hint: 'This screen ran into a problem. Everything you saved is safe.' },
  },
  de: {
    otherTab: {
      title: 'In einem anderen Tab geöffnet',
      hint: 'Deine Garderobe kann nur in einem Tab offen sein. Schließe den anderen, dann geht es hier von selbst weiter.',
    },
    newer: {
      title: 'Bitte aktualisiere die App',
      hint: 'Deine Daten stammen aus einer neueren Version. Sie sind unverändert und öffnen sich nach dem Update wieder.',
    },
    unopened: {
      title: 'Deine Daten ließen sich nicht öffnen',
      hint: 'Nichts wurde gelöscht. Versuch es noch einmal und prüfe, ob das Gerät freien Speicher hat und die App Daten speichern darf.',
    },
    crashed: {
      title: 'Hier ist ein Faden gerissen',
      hint: 'Auf dieser Seite gab es ein Problem. Alles Gespeicherte ist sicher.',
    },
  },
  fr: {
    otherTab: {
      title: 'Ouvert dans un autre onglet',
      hint: 'Votre garde-robe ne s’ouvre que dans un onglet à la fois. Fermez l’autre et celui-ci reprendra tout seul.',
    },
    newer: {
      title: 'Mettez l’app à jour',
      hint: 'Vos données viennent d’une version plus récente. Elles sont intactes et se rouvriront après la mise à jour.',
    },
    unopened: {
      title: 'Vos données ne s’ouvrent pas',
      hint: 'Rien n’a été supprimé. Réessayez, et vérifiez que l’appareil a de l’espace libre et laisse l’app stocker des données.',
    },
    crashed: {
      title: 'Un fil a lâché',
      hint: 'Cet écran a rencontré un problème. Tout ce que vous avez enregistré est intact.',
    },
  },
  it: {
    otherTab: {
      title: 'Aperto in un’altra scheda',
      hint: 'Il guardaroba si apre in una sola scheda alla volta. Chiudi l’altra e questa riparte da sola.',
    },
    newer: {
      title: 'Aggiorna l’app',
      hint: 'I tuoi dati vengono da una versione più recente. Sono intatti e si riapriranno dopo l’aggiornamento.',
    },
    unopened: {
      title: 'Impossibile aprire i tuoi dati',
      hint: 'Non è stato eliminato nulla. Riprova e controlla che il dispositivo abbia spazio libero e lasci salvare dati all’app.',
    },
    crashed: {
      title: 'È saltato un punto',
      hint: 'Questa schermata ha avuto un problema. Tutto ciò che hai salvato è al sicuro.',
    },
  },
});
