import { useFocusEffect, useRoute } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useImport } from '../../data/importPhotos';
import { usePieces } from '../../data/library';
import { piecesById } from '../../domain/looks/lookPieces';
import { NO_FILTER, type PieceFilter } from '../../domain/wardrobe/findPieces';
import type { Category } from '../../domain/wardrobe/garments';
import { onSystemBack } from '../../platform/systemBack';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { CategoryChips } from '../shared/CategoryChips';
import { addPhotos } from './addPhotos';
import { rescuePhotos } from './askForPhotos';
import { DropZone } from './DropZone';
import { EmptyWardrobe } from './home/EmptyWardrobe';
import { ImportProgress } from './home/ImportProgress';
import { SearchPanel } from './home/SearchPanel';
import { SelectionActions, SelectionHeader } from './home/SelectionBars';
import { useFoundPieces } from './home/useFoundPieces';
import { type Selection, WardrobeGrid } from './home/WardrobeGrid';
import { WardrobeHeader } from './home/WardrobeHeader';
import { WardrobeNotices } from './home/WardrobeNotices';

/** What listens to the whole window, and so only while this tab shows. It alone draws again when the tab changes. */
function WhileShowing({ onBack }: { onBack: (() => void) | null }): ReactElement | null {
  const isShowing = useRoute<ScreenProps<'Home'>['route']>().params?.tab === 'wardrobe';
  useFocusEffect(useCallback(() => (isShowing && onBack ? onSystemBack(onBack) : undefined), [isShowing, onBack]));
  return isShowing ? <DropZone onPhotos={addPhotos} /> : null;
}

export function WardrobeScreen(): ReactElement {
  const { side } = useLayout('wide');
  const all = usePieces();
  const isImporting = useImport(progress => progress.running);
  const [filter, setFilter] = useState(NO_FILTER);
  const [isSearching, setSearching] = useState(false);
  const [selected, setSelected] = useState<Selection>();
  const found = useFoundPieces(filter);
  const isEmpty = all.size === 0;

  const narrow = useCallback((changed: Partial<PieceFilter>) => setFilter(before => ({ ...before, ...changed })), []);
  const setCategory = useCallback((category: Category | null) => narrow({ category }), [narrow]);
  const showAll = useCallback(() => setFilter(NO_FILTER), []);
  const startSearch = useCallback(() => setSearching(true), []);
  const startSelecting = useCallback(() => setSelected(new Set()), []);
  const stopSelecting = useCallback(() => setSelected(undefined), []);
  const stopSearch = useCallback(() => {
    setSearching(false);
    narrow({ query: '', colour: null });
  }, [narrow]);

  // A filter would hide the pieces that were just added, as if they were lost.
  const [known, setKnown] = useState(all.size);
  if (known !== all.size) {
    setKnown(all.size);
    if (isEmpty || (all.size > known && !isImporting)) setFilter(NO_FILTER);
    if (isEmpty) setSelected(undefined);
  }

  useEffect(() => void rescuePhotos(null).then(addPhotos), []);

  return (
    <Screen>
      {selected ? (
        <SelectionHeader selected={selected} shown={found.pieces} onChange={setSelected} />
      ) : isSearching && !isEmpty ? (
        <SearchPanel filter={filter} onChange={narrow} onClose={stopSearch} />
      ) : (
        <WardrobeHeader isEmpty={isEmpty} onSearch={startSearch} onSelect={startSelecting} />
      )}
      <View style={{ paddingHorizontal: side }}>
        <ImportProgress />
        {isEmpty && <WardrobeNotices />}
      </View>
      {isEmpty ? (
        !isImporting && <EmptyWardrobe />
      ) : (
        <>
          <CategoryChips value={filter.category} onChange={setCategory} side={side} />
          <WardrobeGrid {...found} selected={selected} onSelect={setSelected} onShowAll={showAll} />
        </>
      )}
      {selected && <SelectionActions pieces={piecesById(all, [...selected])} onDone={stopSelecting} />}
      <WhileShowing onBack={selected ? stopSelecting : isSearching ? stopSearch : null} />
    </Screen>
  );
}
