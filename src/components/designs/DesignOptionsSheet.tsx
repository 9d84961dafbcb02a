import { useTranslation } from 'react-i18next';
import type { SavedDesign } from '../../../schemas/savedDesign';
import { useAppSelector } from '../../hooks/store';
import { getShownCopy } from '../../store/designs/designSelectors';
import { selectHasPro } from '../../store/slices/accountSlice';
import { ListRow, Sheet } from '../ui';
import { ProBadge } from './ProBadge';
import { SyncStatusRow } from './SyncStatusRow';

export type DesignOption = 'open' | 'rename' | 'duplicate' | 'delete';

interface DesignOptionsSheetProps {
  isOpen: boolean;
  design?: SavedDesign;
  onSelect(option: DesignOption): void;
  onClose(): void;
}

export function DesignOptionsSheet({
  isOpen,
  design,
  onSelect,
  onClose,
}: DesignOptionsSheetProps) {
  const { t } = useTranslation();
  const trailing = useAppSelector(selectHasPro) ? undefined : <ProBadge />;
  return (
    <Sheet
      isOpen={isOpen && design !== undefined}
      title={design ? getShownCopy(design).name : ''}
      onClose={onClose}
    >
      <ListRow
        icon="create-outline"
        title={t('designs.open')}
        trailing={trailing}
        onPress={() => onSelect('open')}
      />
      <ListRow
        icon="pencil-outline"
        title={t('common.rename')}
        trailing={trailing}
        onPress={() => onSelect('rename')}
      />
      <ListRow
        icon="copy-outline"
        title={t('common.duplicate')}
        trailing={trailing}
        onPress={() => onSelect('duplicate')}
      />
      <ListRow
        isDanger
        icon="trash-outline"
        title={t('common.delete')}
        onPress={() => onSelect('delete')}
      />
      {design && <SyncStatusRow design={design} />}
    </Sheet>
  );
}
