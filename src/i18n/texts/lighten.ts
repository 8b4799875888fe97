import { defineText } from '../defineText';

export const lightenText = defineText({
  en: {
    saving: (weight: string) => `Carry ${weight} less`,
    hint: (from: string, to: string) =>
      `Each of these is worn only once. Without them your bag goes from ${from} to ${to}.`,
    leave: (piece: string) => `Leave ${piece}`,
    wear: (slot: string, piece: string) => `${slot}: wear ${piece}`,
    swap: 'Swap',
    swapLabel: (out: string, piece: string, weight: string) => `Swap ${out} for ${piece}, saves ${weight}`,
    swapAll: 'Make all swaps',
    swapped: (weight: string) => `Your bag is ${weight} lighter`,
    nothing: 'Nothing to leave out',
    nothingHint: (weight: string) =>
      `Your bag weighs ${weight}. Each piece is worn more than once, or nothing else you pack can stand in for it.`,
  },
  de: {
    saving: weight => `${weight} weniger tragen`,
    hint: (from, to) => `Diese Teile trägst du nur einmal. Ohne sie wiegt dein Gepäck ${to} statt ${from}.`,
    leave: piece => `Ohne ${piece}`,
    wear: (slot, piece) => `${slot}: dafür ${piece}`,
    swap: 'Tauschen',
    swapLabel: (out, piece, weight) => `${out} gegen ${piece} tauschen, spart ${weight}`,
    swapAll: 'Alle tauschen',
    swapped: weight => `Dein Gepäck ist ${weight} leichter`,
    nothing: 'Nichts ist zu viel',
    nothingHint: weight =>
      `Dein Gepäck wiegt ${weight}. Jedes Teil trägst du mehrmals, oder nichts anderes im Gepäck kann es ersetzen.`,
  },
  fr: {
    saving: weight => `${weight} de moins à porter`,
    hint: (from, to) => `Ces pièces ne servent qu’une fois. Sans elles, votre bagage passe de ${from} à ${to}.`,
    leave: piece => `À laisser\u00a0: ${piece}`,
    wear: (slot, piece) => `${slot}\u00a0: ${piece} à la place`,
    swap: 'Changer',
    swapLabel: (out, piece, weight) => `Changer ${out} pour ${piece}, ${weight} de moins`,
    swapAll: 'Tout changer',
    swapped: weight => `Votre bagage pèse ${weight} de moins`,
    nothing: 'Rien de superflu',
    nothingHint: weight =>
      `Votre bagage pèse ${weight}. Chaque pièce sert plusieurs fois, ou aucune autre ne peut la remplacer.`,
  },
  it: {
    saving: weight => `${weight} in meno da portare`,
    hint: (from, to) => `Questi capi li indossi una volta sola. Senza, il bagaglio passa da ${from} a ${to}.`,
    leave: piece => `Lascia ${piece}`,
    wear: (slot, piece) => `${slot}: metti ${piece}`,
    swap: 'Cambia',
    swapLabel: (out, piece, weight) => `Cambia ${out} con ${piece}, ${weight} in meno`,
    swapAll: 'Cambia tutti',
    swapped: weight => `Il bagaglio pesa ${weight} in meno`,
    nothing: 'Niente di troppo',
    nothingHint: weight =>
      `Il bagaglio pesa ${weight}. Ogni capo serve più volte, oppure nessun altro può sostituirlo.`,
  },
});
