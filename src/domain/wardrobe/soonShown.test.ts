import { expect, test } from 'vitest';
import { aLibrary, aLook, aPiece, aPlan } from '../../../test/data/build';
import { soonShown } from './soonShown';

test('the coming plan’s pieces lead, each category follows, and a large wardrobe adds no more', () => {
  const [worn, wornLastYear] = [aPiece('tshirt', { createdAt: '2020' }), aPiece('tshirt', { createdAt: '2020' })];
  const boots = aPiece('boots', { createdAt: '2021' });
  const shirts = Array.from({ length: 200 }, () => aPiece('tshirt'));
  const looks = [aLook([worn]), aLook([wornLastYear])];
  const plans = [aPlan({}, [looks[0]]), aPlan({ startDate: '2026-06-10', endDate: '2026-06-12' }, [looks[1]])];

  const shown = soonShown(aLibrary({ pieces: [wornLastYear, worn, boots, ...shirts], looks, plans }), '2027-01-06');

  expect(shown).toEqual([worn, ...shirts.slice(0, 15), boots]);
});
