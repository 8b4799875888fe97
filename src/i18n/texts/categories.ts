import type { Category } from '../../domain/wardrobe/garments';
import { defineText } from '../defineText';

/** As group names, in the plural. */
export const categoryText = defineText<Record<Category, string>>({
  en: {
    top: 'Tops',
    bottom: 'Bottoms',
    dress: 'Dresses',
    outerwear: 'Outerwear',
    shoes: 'Shoes',
    accessory: 'Accessories',
    bag: 'Bags',
    other: 'Other',
  },
  de: {
    top: 'Oberteile',
    bottom: 'Hosen & Röcke',
    dress: 'Kleider',
    outerwear: 'Jacken',
    shoes: 'Schuhe',
    accessory: 'Accessoires',
    bag: 'Taschen',
    other: 'Sonstiges',
  },
  fr: {
    top: 'Hauts',
    bottom: 'Bas',
    dress: 'Robes',
    outerwear: 'Vestes',
    shoes: 'Chaussures',
    accessory: 'Accessoires',
    bag: 'Sacs',
    other: 'Autres',
  },
  it: {
    top: 'Maglie e camicie',
    bottom: 'Pantaloni e gonne',
    dress: 'Abiti',
    outerwear: 'Capispalla',
    shoes: 'Scarpe',
    accessory: 'Accessori',
    bag: 'Borse',
    other: 'Altro',
  },
});
