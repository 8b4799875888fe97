import { expect, test } from 'vitest';
import { aLibrary, aLook, aPiece, aPlan } from '../../../test/data/build';
import { applyChange } from '../change';
import { restoreChange } from './restoreChange';

test('merging twice adds nothing more, though the first merge put the last sample to use', () => {
  const sample = aPiece('hat', { isSample: true });
  const look = aLook([sample], { name: 'Mine' });
  const backup = aLibrary({ pieces: [sample], looks: [look], plans: [aPlan({ isSample: true })] });
  const merge = device => applyChange(device, restoreChange(device, backup, 'merge'));

  const once = merge(aLibrary({ pieces: [sample] }));
  expect([...once.looks.values()]).toEqual([look]);
  expect(merge(once)).toEqual(once);
});
