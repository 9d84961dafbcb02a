import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DesignObject } from '../../../../schemas/designObject';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import {
  selectObjects,
  selectSelectedIds,
  setSelection,
} from '../../../store/slices/editorSlice';
import { Spacing } from '../../../theme';
import { EmptyState, Sheet, SheetFooter } from '../../ui';
import { LayerRow } from './LayerRow';

/** A longer list gets a tall sheet and renders only its visible rows. */
const MAX_SHORT_LIST_LENGTH = 6;

interface LayerListProps {
  isLong: boolean;
  onClose(): void;
}

function LayerList({ isLong, onClose }: LayerListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const objects = useAppSelector(selectObjects);
  const areAllSelected =
    useAppSelector(selectSelectedIds).length === objects.length;
  const frontToBack = [...objects].reverse();

  if (objects.length === 0) {
    return (
      <EmptyState
        title={t('editor.layers.emptyTitle')}
        message={t('editor.layers.emptyMessage')}
      />
    );
  }

  const renderRow = (object: DesignObject, index: number) => (
    <LayerRow
      key={object.id}
      object={object}
      isFront={index === 0}
      isBack={index === objects.length - 1}
      onSelect={objectId => {
        dispatch(setSelection([objectId]));
        onClose();
      }}
    />
  );

  return (
    <>
      {isLong ? (
        <BottomSheetFlatList
          data={frontToBack}
          renderItem={({
            item,
            index,
          }: {
            item: DesignObject;
            index: number;
          }) => renderRow(item, index)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View style={styles.list}>{frontToBack.map(renderRow)}</View>
      )}
      <SheetFooter
        isFullHeight={isLong}
        secondaryAction={{
          label: t(
            areAllSelected
              ? 'editor.layers.selectNone'
              : 'editor.layers.selectAll',
          ),
          onPress: () =>
            dispatch(
              setSelection(areAllSelected ? [] : objects.map(({ id }) => id)),
            ),
        }}
        mainAction={{ label: t('common.done'), onPress: onClose }}
      />
    </>
  );
}

export function LayersSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const isLong = useAppSelector(
    state => selectObjects(state).length > MAX_SHORT_LIST_LENGTH,
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t('editor.layers.title')}
      isFullHeight={isLong}
      onClose={onClose}
    >
      <LayerList isLong={isLong} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.sm },
});
