import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BurnJob, BurnSubject } from '../../../schemas/burnJob';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch } from '../../hooks/store';
import {
  answerUnconfirmedBurn,
  dismissBurn,
} from '../../store/laser/burnThunks';
import { useArmingDelay } from '../laser/useArmingDelay';
import { Button, Row } from '../ui';
import { BurnFollowUp } from './BurnFollowUp';
import { hasJobStarted } from './describeResult';

export function UnconfirmedActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <Button
        variant="light"
        icon="checkmark"
        label={t('burn.result.cameOutWell')}
        onPress={() => dispatch(answerUnconfirmedBurn(true))}
      />
      <Button
        variant="dark"
        label={t('burn.result.cameOutBadly')}
        onPress={() => dispatch(answerUnconfirmedBurn(false))}
      />
    </>
  );
}

interface ResultActionsProps {
  job: BurnJob;
  hasCuts: boolean;
  isBusy: boolean;
  /** Hides the repeats, which a locked laser would refuse. */
  isLocked: boolean;
  /** Leads to the confirmation. */
  onBurn(subject: BurnSubject): void;
}

export function ResultActions({
  job,
  hasCuts,
  isBusy,
  isLocked,
  onBurn,
}: ResultActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // These replace Stop, which an anxious user taps several times.
  const isDisabled = !useArmingDelay() || isBusy;
  const { subject } = job;

  function closeResult(leaveScreen: () => void) {
    leaveScreen();
    dispatch(dismissBurn());
  }

  if (!hasJobStarted(job)) {
    return (
      <>
        <Button
          variant="light"
          icon="refresh"
          label={t('common.retry')}
          isDisabled={isDisabled}
          onPress={() => onBurn(subject)}
        />
        <Button
          variant="dark"
          size="small"
          label={t('common.close')}
          onPress={() => closeResult(navigation.goBack)}
        />
      </>
    );
  }

  const hasFollowUp =
    job.state === 'done' &&
    (subject.source === 'grid' || subject.source === 'batch');
  return (
    <>
      {!isLocked && (
        <BurnFollowUp job={job} isDisabled={isDisabled} onBurn={onBurn} />
      )}
      {!isLocked && (
        <Row align="stretch">
          <Button
            variant="dark"
            size="small"
            icon="refresh"
            label={t('burn.result.burnAgain')}
            isDisabled={isDisabled}
            onPress={() => onBurn({ ...subject, isCutsOnly: false })}
            style={styles.fill}
          />
          {hasCuts && (
            <Button
              variant="dark"
              size="small"
              icon="cut-outline"
              label={t('burn.result.cutAgain')}
              isDisabled={isDisabled}
              onPress={() => onBurn({ ...subject, isCutsOnly: true })}
              style={styles.fill}
            />
          )}
        </Row>
      )}
      <Button
        variant={hasFollowUp || isLocked ? 'dark' : 'light'}
        size={hasFollowUp || isLocked ? 'small' : 'large'}
        label={t('common.done')}
        isDisabled={isDisabled}
        onPress={() => closeResult(() => navigation.popTo('Home'))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
