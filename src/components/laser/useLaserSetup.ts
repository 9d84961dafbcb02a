import { useEffect, useRef, useState } from 'react';
import type { LaserModel, LaserProfile } from '../../../schemas/laserProfile';
import { useAppDispatch } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import {
  connectLaser,
  joinLaserWifi,
  leaveLaserWifi,
} from '../../store/laser/connectionThunks';
import {
  chooseLaserModel,
  readWifiPassword,
  saveWifiPassword,
  updateLaserProfile,
} from '../../store/laser/profileThunks';

/** The actions of Laser setup. They share one task, so the screen shows one failure at a time. */
export function useLaserSetup() {
  const dispatch = useAppDispatch();
  const task = useTask();
  const { runTask } = task;
  const [password, setPassword] = useState('');
  // The tap on Join is also what commits a field, so joining waits for that edit to be stored.
  const lastEdit = useRef(Promise.resolve());

  useEffect(() => {
    runTask(async () => setPassword(await dispatch(readWifiPassword())));
  }, [dispatch, runTask]);

  function runEdit(edit: () => unknown) {
    lastEdit.current = runTask(edit);
  }

  function runAfterEdits(action: () => Promise<void>) {
    runTask(() => lastEdit.current.then(action));
  }

  return {
    task,
    password,
    changePassword(newPassword: string) {
      setPassword(newPassword);
      runEdit(() => dispatch(saveWifiPassword(newPassword)));
    },
    changeProfile: (changes: Partial<LaserProfile>) =>
      runEdit(() => dispatch(updateLaserProfile(changes))),
    changeModel: (model: LaserModel) =>
      runEdit(() => dispatch(chooseLaserModel(model))),
    joinWifi: () =>
      runAfterEdits(() =>
        dispatch(joinLaserWifi({ searchesCandidates: true })),
      ),
    connectOnCurrentWifi: () =>
      runAfterEdits(() => dispatch(connectLaser({ searchesCandidates: true }))),
    leaveWifi: () => runTask(() => dispatch(leaveLaserWifi())),
  };
}
