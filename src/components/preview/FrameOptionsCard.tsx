import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectFrameOptions,
  updateFrameOptions,
} from '../../store/slices/previewSlice';
import { Colors } from '../../theme';
import { AppText, Card, SectionHeader, Toggle } from '../ui';

export function FrameOptionsCard({ isItemRound }: { isItemRound: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectFrameOptions);
  return (
    <Card>
      <View>
        <SectionHeader title={t('burn.frame.optionsTitle')} />
        <AppText variant="caption" color={Colors.textSecondary}>
          {t('burn.frame.optionsHint')}
        </AppText>
      </View>
      <Toggle
        label={t('burn.frame.beam')}
        description={t('burn.frame.beamHint')}
        isOn={options.isBeamOn}
        onChange={isBeamOn => dispatch(updateFrameOptions({ isBeamOn }))}
      />
      {isItemRound && (
        <Toggle
          label={t('burn.frame.roundItem')}
          description={t('burn.frame.roundItemHint')}
          isOn={options.followsRoundItem}
          onChange={followsRoundItem =>
            dispatch(updateFrameOptions({ followsRoundItem }))
          }
        />
      )}
    </Card>
  );
}
