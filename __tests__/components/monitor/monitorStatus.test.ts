import { selectMonitorStatus } from '../../../src/components/monitor/monitorStatus';
import { INITIAL_LASER_STATE } from '../../../src/laser/laserState';

const FAILURE = { code: 'laserNotFound', details: {} };
const FOREIGN_JOB = { fileName: null, progress_pct: null, isPaused: true };

it.each([
  ['running', { connection: 'connected' }, 'running'],
  ['running', { connection: 'reconnecting' }, 'reconnecting'],
  [
    'running',
    { connection: 'reconnecting', connectionFailure: FAILURE },
    'linkLost',
  ],
  ['paused', { connection: 'connecting', isJoining: true }, 'linkLost'],
  ['done', { connection: 'disconnected' }, 'done'],
  ['done', { connection: 'connected', foreignJob: FOREIGN_JOB }, 'paused'],
])('shows a %s job with %j as %s', (jobState, laser, expected) => {
  const state = {
    burn: { liveJob: { state: jobState } },
    laser: { ...INITIAL_LASER_STATE, ...laser },
  };

  expect(selectMonitorStatus(state)).toBe(expected);
});
