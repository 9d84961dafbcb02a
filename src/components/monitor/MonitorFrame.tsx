import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { StageScreen } from '../piece/StageScreen';
import { Badge, ScreenHeader } from '../ui';
import { TONES } from '../ui/tones';
import {
  selectMonitorFraction,
  STATUS_TONES,
  type MonitorStatus,
} from './monitorStatus';
import { ProgressRing } from './ProgressRing';

const RESERVED_HEIGHT = 420;

interface MonitorFrameProps {
  title: string;
  status: MonitorStatus;
  /** Drawn inside the ring. */
  picture: ReactNode;
  children: ReactNode;
  footer: ReactNode;
}

/** The layout that every state of the monitor shares. */
export function MonitorFrame({
  title,
  status,
  picture,
  children,
  footer,
}: MonitorFrameProps) {
  const { t } = useTranslation();
  const fraction = useAppSelector(selectMonitorFraction);
  const tone = STATUS_TONES[status];
  return (
    <StageScreen
      isDark
      reservedHeight={RESERVED_HEIGHT}
      header={
        <ScreenHeader
          isDark
          title={title}
          backIcon="chevron-down"
          trailing={
            <Badge
              isStatus
              tone={tone}
              label={t(`burn.monitor.status.${status}`)}
            />
          }
        />
      }
      stage={
        <ProgressRing fraction={fraction} color={TONES[tone].color}>
          {picture}
        </ProgressRing>
      }
      footer={footer}
    >
      {children}
    </StageScreen>
  );
}
