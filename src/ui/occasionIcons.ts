import { Briefcase, Heart, type LucideIcon, Mountain, Music, PartyPopper, Sun, Tag, Wine } from 'lucide-react-native';
import type { Occasion } from '../domain/model';

export const OCCASION_ICONS: Record<Occasion, LucideIcon> = {
  getaway: Mountain,
  vacation: Sun,
  business: Briefcase,
  wedding: Heart,
  date: Wine,
  concert: Music,
  party: PartyPopper,
  other: Tag,
};
