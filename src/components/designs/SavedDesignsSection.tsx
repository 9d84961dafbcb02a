import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import { selectSavedDesigns } from '../../store/designs/designSelectors';
import { selectHasPro } from '../../store/slices/accountSlice';
import { MaxWidth } from '../../theme';
import { SectionHeader } from '../ui';
import { DesignRow, splitIntoRows } from './DesignRow';
import { NoDesigns } from './NoDesigns';
import { ProBadge } from './ProBadge';
import { SyncNotice } from './SyncNotice';
import { useColumnCount } from './useColumnCount';
import { useDesignActions } from './useDesignActions';

const ROW_COUNT = 2;

/** The latest saved designs, for Home. */
export function SavedDesignsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const columnCount = useColumnCount(MaxWidth.readable);
  const hasPro = useAppSelector(selectHasPro);
  const designs = useAppSelector(selectSavedDesigns);
  const actions = useDesignActions();
  const rows = splitIntoRows(
    designs.slice(0, ROW_COUNT * columnCount),
    columnCount,
  );
  const seeAll = {
    label: t('designs.seeAll'),
    onPress: () => navigation.navigate('SavedDesigns'),
  };

  return (
    <>
      <SectionHeader
        title={t('designs.title')}
        accessory={!hasPro && <ProBadge />}
        action={designs.length > 0 ? seeAll : undefined}
      />
      {rows.map((row, index) => (
        <DesignRow
          key={index}
          designs={row}
          columnCount={columnCount}
          actions={actions}
        />
      ))}
      {designs.length === 0 && <NoDesigns mascotSize={64} />}
      <SyncNotice />
      {actions.overlays}
    </>
  );
}
