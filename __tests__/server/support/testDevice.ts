import axios, { AxiosError } from 'axios';
import { DEV_CONFIG } from '../../../dev/devConfig';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { createStore } from '../../../src/store';
import { getHttpClient } from '../../../src/store/account/backendAccess';
import { startTrial } from '../../../src/store/account/purchaseThunks';
import {
  sendSignInCode,
  signInWithCode,
} from '../../../src/store/account/sessionThunks';
import {
  getShownCopy,
  selectSavedDesigns,
  selectSyncStatus,
} from '../../../src/store/designs/designSelectors';
import {
  openSavedDesign,
  saveDraft,
} from '../../../src/store/designs/designThunks';
import { syncDesigns } from '../../../src/store/designs/syncDesigns';
import {
  addObjects,
  startNewDesign,
} from '../../../src/store/editor/draftThunks';
import { importImageBytes } from '../../../src/store/photo/addImage';
import { selectDraft } from '../../../src/store/slices/editorSlice';
import { createTestStore } from '../../support/createTestStore';
import { createPng } from './fixtures';
import { createEmail } from './testBackend';

const sendHttpRequest = axios.getAdapter('http');

/**
 * The app's real store on the real backend. `device.getFault("PUT /designs/a")` can return `offline`,
 * `timeout`, `serverError` or `lostReply`, and can wait first.
 */
export async function createDevice(backend, serviceOverrides = {}) {
  const config = { ...DEV_CONFIG, apiBaseUrl: backend.apiUrl };
  const device = {
    ...(await createTestStore({ config, ...serviceOverrides })),
    requests: [],
  };
  device.getFault = () => null;

  async function sendWithFaults(request) {
    const requestLine = `${request.method.toUpperCase()} ${request.url}`;
    device.requests.push(requestLine);
    const fault = await device.getFault(requestLine, request);
    if (!fault) {
      return sendHttpRequest(request);
    }
    if (fault === 'lostReply') {
      await sendHttpRequest(request);
    }
    const code =
      fault === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
    const response =
      fault === 'serverError'
        ? { status: 502, data: 'Bad Gateway', config: request }
        : undefined;
    throw new AxiosError(fault, code, request, null, response);
  }

  function installFaults() {
    device.store.dispatch(getHttpClient()).defaults.adapter = sendWithFaults;
  }
  installFaults();

  return Object.assign(device, {
    dispatch: action => device.store.dispatch(action),
    select: selector => selector(device.store.getState()),
    setOffline(isOffline) {
      device.getFault = () => (isOffline ? 'offline' : null);
    },
    /** Loads a new store from what the old one has written. */
    async restart() {
      device.services = { ...device.services };
      device.store = await createStore(device.services);
      installFaults();
    },
    async signIn(email = createEmail()) {
      await device.dispatch(sendSignInCode(email));
      await device.dispatch(
        signInWithCode(email, await backend.readCode(email)),
      );
      return Object.assign(device, {
        email,
        id: device.select(state => state.account.user.id),
      });
    },
    async signInWithTrial(email) {
      await device.signIn(email);
      await device.dispatch(startTrial());
      return device;
    },
    sync: () => device.dispatch(syncDesigns()),
    listNames: () =>
      device
        .select(selectSavedDesigns)
        .map(design => getShownCopy(design).name)
        .sort(),
    findDesign: name =>
      device
        .select(selectSavedDesigns)
        .find(design => getShownCopy(design).name === name),
    getStatus: name =>
      device.select(state => selectSyncStatus(state, device.findDesign(name))),
    addShape(type) {
      device.dispatch(
        addObjects([createShapeObject({ type }, { x: 20, y: 20 }, 10)]),
      );
    },
    /** Waits for the sync that a save starts. */
    async save(name) {
      await device.dispatch(saveDraft(name));
      await device.sync();
    },
    async saveNewDesign(name, { hasPhoto = false } = {}) {
      device.dispatch(startNewDesign());
      device.addShape('ring');
      if (hasPhoto) {
        await device.dispatch(
          importImageBytes(new Uint8Array(await createPng())),
        );
      }
      await device.save(name);
    },
    async open(name) {
      await device.dispatch(openSavedDesign(device.findDesign(name).id));
      return device.select(selectDraft);
    },
    async listShapes(name) {
      return (await device.open(name)).objects.map(
        ({ payload }) => payload.type,
      );
    },
  });
}
