import type { Colour, GarmentType } from '../../domain/wardrobe/garments';
import { defineText } from '../defineText';

/** Gender and number, in the order of an adjective's forms. German plurals have no gender. */
const [M, F, MP, FP] = [0, 1, 2, 3] as const;
const [N, P] = [MP, FP];
type Noun = readonly [name: string, form: 0 | 1 | 2 | 3];
/** One word where it never changes. */
type Adjective = string | readonly [string, string, string, string];

const NOUNS: Record<GarmentType, readonly [en: string, de: Noun, fr: Noun, it: Noun]> = {
  tshirt: ['T-shirt', ['T-Shirt', N], ['T-shirt', M], ['T-shirt', F]],
  tank: ['Tank top', ['Top', N], ['Débardeur', M], ['Canotta', F]],
  polo: ['Polo shirt', ['Poloshirt', N], ['Polo', M], ['Polo', F]],
  shirt: ['Shirt', ['Hemd', N], ['Chemise', F], ['Camicia', F]],
  blouse: ['Blouse', ['Bluse', F], ['Chemisier', M], ['Camicetta', F]],
  longsleeve: ['Long-sleeve top', ['Langarmshirt', N], ['Haut manches longues', M], ['Maglia', F]],
  sweater: ['Sweater', ['Pullover', M], ['Pull', M], ['Maglione', M]],
  hoodie: ['Hoodie', ['Hoodie', M], ['Sweat', M], ['Felpa', F]],
  cardigan: ['Cardigan', ['Strickjacke', F], ['Gilet', M], ['Cardigan', M]],
  trousers: ['Trousers', ['Hose', F], ['Pantalon', M], ['Pantaloni', MP]],
  jeans: ['Jeans', ['Jeans', F], ['Jean', M], ['Jeans', MP]],
  suitTrousers: ['Suit trousers', ['Anzughose', F], ['Pantalon habillé', M], ['Pantaloni eleganti', MP]],
  joggers: ['Joggers', ['Jogginghose', F], ['Jogging', M], ['Pantaloni sportivi', MP]],
  leggings: ['Leggings', ['Leggings', P], ['Legging', M], ['Leggings', MP]],
  shorts: ['Shorts', ['Shorts', P], ['Short', M], ['Pantaloncini', MP]],
  skirt: ['Skirt', ['Rock', M], ['Jupe', F], ['Gonna', F]],
  dress: ['Dress', ['Kleid', N], ['Robe', F], ['Vestito', M]],
  sundress: ['Sundress', ['Sommerkleid', N], ['Robe d’été', F], ['Vestito estivo', M]],
  eveningDress: ['Evening dress', ['Abendkleid', N], ['Robe de soirée', F], ['Abito da sera', M]],
  jumpsuit: ['Jumpsuit', ['Jumpsuit', M], ['Combinaison', F], ['Tuta', F]],
  jacket: ['Jacket', ['Jacke', F], ['Veste', F], ['Giacca', F]],
  blazer: ['Blazer', ['Blazer', M], ['Blazer', M], ['Blazer', M]],
  raincoat: ['Raincoat', ['Regenjacke', F], ['Imperméable', M], ['Impermeabile', M]],
  coat: ['Coat', ['Mantel', M], ['Manteau', M], ['Cappotto', M]],
  puffer: ['Puffer jacket', ['Daunenjacke', F], ['Doudoune', F], ['Piumino', M]],
  sneakers: ['Sneakers', ['Sneaker', P], ['Baskets', FP], ['Sneakers', FP]],
  loafers: ['Loafers', ['Loafer', P], ['Mocassins', MP], ['Mocassini', MP]],
  dressShoes: ['Dress shoes', ['Anzugschuhe', P], ['Chaussures de ville', FP], ['Scarpe eleganti', FP]],
  flats: ['Flats', ['Ballerinas', P], ['Ballerines', FP], ['Ballerine', FP]],
  heels: ['Heels', ['Pumps', P], ['Escarpins', MP], ['Décolleté', FP]],
  sandals: ['Sandals', ['Sandalen', P], ['Sandales', FP], ['Sandali', MP]],
  boots: ['Boots', ['Stiefel', P], ['Bottes', FP], ['Stivali', MP]],
  hat: ['Hat', ['Hut', M], ['Chapeau', M], ['Cappello', M]],
  cap: ['Cap', ['Kappe', F], ['Casquette', F], ['Cappellino', M]],
  beanie: ['Beanie', ['Mütze', F], ['Bonnet', M], ['Berretto', M]],
  scarf: ['Scarf', ['Schal', M], ['Écharpe', F], ['Sciarpa', F]],
  gloves: ['Gloves', ['Handschuhe', P], ['Gants', MP], ['Guanti', MP]],
  belt: ['Belt', ['Gürtel', M], ['Ceinture', F], ['Cintura', F]],
  tie: ['Tie', ['Krawatte', F], ['Cravate', F], ['Cravatta', F]],
  sunglasses: ['Sunglasses', ['Sonnenbrille', F], ['Lunettes de soleil', FP], ['Occhiali da sole', MP]],
  jewellery: ['Jewellery', ['Schmuck', M], ['Bijou', M], ['Gioiello', M]],
  handbag: ['Handbag', ['Handtasche', F], ['Sac à main', M], ['Borsa', F]],
  backpack: ['Backpack', ['Rucksack', M], ['Sac à dos', M], ['Zaino', M]],
  clutch: ['Clutch', ['Clutch', F], ['Pochette', F], ['Pochette', F]],
  other: ['Piece', ['Teil', N], ['Pièce', F], ['Capo', M]],
  swimsuit: ['Swimsuit', ['Badeanzug', M], ['Maillot de bain', M], ['Costume da bagno', M]],
  swimShorts: ['Swim shorts', ['Badehose', F], ['Short de bain', M], ['Boxer da mare', MP]],
  sleepwear: ['Pyjamas', ['Schlafanzug', M], ['Pyjama', M], ['Pigiama', M]],
};

const de = (stem: string): Adjective => [`${stem}er`, `${stem}e`, `${stem}es`, `${stem}e`];
const fr = (masculine: string, feminine = `${masculine}e`): Adjective => [
  masculine,
  feminine,
  masculine.replace(/s?$/, 's'),
  `${feminine}s`,
];
const it = (stem: string): Adjective => [`${stem}o`, `${stem}a`, `${stem}i`, `${stem}e`];

/** The German name stands apart from its adjective: "Orange", but "orangefarbener Schal". */
const ADJECTIVES: Record<Colour, readonly [en: string, deName: string, de: Adjective, fr: Adjective, it: Adjective]> = {
  black: ['Black', 'Schwarz', de('Schwarz'), fr('noir'), it('ner')],
  white: ['White', 'Weiß', de('Weiß'), fr('blanc', 'blanche'), ['bianco', 'bianca', 'bianchi', 'bianche']],
  grey: ['Grey', 'Grau', de('Grau'), fr('gris'), ['grigio', 'grigia', 'grigi', 'grigie']],
  beige: ['Beige', 'Beige', de('Beig'), fr('beige', 'beige'), 'beige'],
  brown: ['Brown', 'Braun', de('Braun'), 'marron', ['marrone', 'marrone', 'marroni', 'marroni']],
  navy: ['Navy', 'Dunkelblau', de('Dunkelblau'), 'bleu marine', 'blu'],
  blue: ['Blue', 'Blau', de('Blau'), fr('bleu'), it('azzurr')],
  green: ['Green', 'Grün', de('Grün'), fr('vert'), ['verde', 'verde', 'verdi', 'verdi']],
  yellow: ['Yellow', 'Gelb', de('Gelb'), fr('jaune', 'jaune'), it('giall')],
  orange: ['Orange', 'Orange', de('Orangefarben'), 'orange', ['arancione', 'arancione', 'arancioni', 'arancioni']],
  red: ['Red', 'Rot', de('Rot'), fr('rouge', 'rouge'), it('ross')],
  pink: ['Pink', 'Rosa', 'Rosa', fr('rose', 'rose'), 'rosa'],
  purple: ['Purple', 'Lila', 'Lila', fr('violet', 'violette'), 'viola'],
  multi: ['Patterned', 'Gemustert', de('Gemustert'), 'à motifs', 'a fantasia'],
};

const agreeing = (adjective: Adjective, [, form]: Noun) =>
  typeof adjective === 'string' ? adjective : adjective[form];
const capital = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

interface GarmentText {
  type(type: GarmentType): string;
  colour(colour: Colour): string;
  /** "Navy T-shirt" */
  name(type: GarmentType, colour: Colour | null): string;
}

function garmentWords(
  type: GarmentText['type'],
  colour: GarmentText['colour'],
  join: (type: GarmentType, colour: Colour) => string,
): GarmentText {
  return { type, colour, name: (garment, dye) => (dye ? join(garment, dye) : type(garment)) };
}

const colourAfterNoun = (nouns: 2 | 3, adjectives: 3 | 4) =>
  garmentWords(
    type => NOUNS[type][nouns][0],
    colour => capital(agreeing(ADJECTIVES[colour][adjectives], ['', M])),
    (type, colour) => `${NOUNS[type][nouns][0]} ${agreeing(ADJECTIVES[colour][adjectives], NOUNS[type][nouns])}`,
  );

export const garmentText = defineText<GarmentText>({
  en: garmentWords(
    type => NOUNS[type][0],
    colour => ADJECTIVES[colour][0],
    (type, colour) => `${ADJECTIVES[colour][0]} ${NOUNS[type][0].replace(/^.(?!-)/, first => first.toLowerCase())}`,
  ),
  de: garmentWords(
    type => NOUNS[type][1][0],
    colour => ADJECTIVES[colour][1],
    (type, colour) => `${agreeing(ADJECTIVES[colour][2], NOUNS[type][1])} ${NOUNS[type][1][0]}`,
  ),
  fr: colourAfterNoun(2, 3),
  it: colourAfterNoun(3, 4),
});
