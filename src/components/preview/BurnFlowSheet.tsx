import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { ActivityBar } from '../laser/ActivityBar';
import { TaskFailureNotice } from '../laser/FailureNotice';
import { OriginStep } from '../laser/OriginStep';
import { Sheet } from '../ui';
import { BurnConfirmation } from './BurnConfirmation';
import type { BurnFlow } from './useBurnFlow';

/** The flow's progress or its failure. */
export function BurnFlowStatus({
  flow,
  isDark,
}: {
  flow: BurnFlow;
  isDark?: boolean;
}) {
  return (
    <>
      <TaskFailureNotice
        task={flow.task}
        tone={isDark ? 'darkDanger' : 'danger'}
        onNavigate={flow.closeSheet}
        onSetOriginByHand={flow.setOriginByHand}
      />
      <ActivityBar task={flow.task} />
    </>
  );
}

interface BurnFlowSheetProps {
  flow: BurnFlow;
  estimatedSeconds?: number | null;
}

/** One sheet for the origin step and the confirmation, since one follows the other at once. */
export function BurnFlowSheet({ flow, estimatedSeconds }: BurnFlowSheetProps) {
  const { t } = useTranslation();
  const { isOpen, selectSubject, onOriginSet } = flow.sheet;
  const subject = useAppSelector(state => selectSubject?.(state));
  const confirmationTitle = t(
    subject?.isCutsOnly ? 'burn.confirm.cutTitle' : 'burn.confirm.title',
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={onOriginSet ? t('laser.origin.title') : confirmationTitle}
      onClose={flow.closeSheet}
    >
      {onOriginSet ? (
        <>
          <TaskFailureNotice task={flow.task} onNavigate={flow.closeSheet} />
          <OriginStep task={flow.task} onOriginSet={onOriginSet} />
        </>
      ) : (
        subject && (
          <BurnConfirmation
            subject={subject}
            estimatedSeconds={estimatedSeconds}
            status={<BurnFlowStatus flow={flow} />}
            isBusy={!isOpen || flow.task.isRunning}
            onFrame={() => flow.frameSubject(() => subject)}
            onConfirm={() => flow.confirmBurn(subject)}
          />
        )
      )}
    </Sheet>
  );
}
