import { DAY_MS } from '../../../schemas/entitlement';
import { createStore } from '../../../src/store';
import { clearStaleSecrets } from '../../../src/store/account/clearStaleSecrets';
import {
  assertDesignBurnable,
  checkProAccess,
} from '../../../src/store/account/proGate';
import { flushState } from '../../../src/store/flushState';
import {
  cacheEntitlement,
  selectTrialDaysLeft,
  startSession,
} from '../../../src/store/slices/accountSlice';
import { createTestServices } from '../../support/createTestServices';

const START_MS = Date.parse('2027-03-01T12:00:00Z');
const USER = {
  id: '5b1f0c1e-7a53-4c0a-9d4e-2f6a8b3c9d10',
  email: 'sam@emberfly.test',
};
const PHOTO_DESIGN = {
  objects: [{ kind: 'image', requiresPro: true, payload: {} }],
};

let services, store;

function createEntitlement(status, verifiedDay = 0) {
  return {
    userId: USER.id,
    status,
    trialStartedAt: new Date(START_MS).toISOString(),
    trialEndsAt: new Date(START_MS + 7 * DAY_MS).toISOString(),
    purchaseId: null,
    verifiedAt: new Date(START_MS + verifiedDay * DAY_MS).toISOString(),
  };
}

function signIn(status) {
  store.dispatch(
    startSession({
      user: USER,
      entitlement: createEntitlement(status),
      clockMs: Date.now(),
    }),
  );
}

function checkAccessOnDay(day) {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS + day * DAY_MS);
  return store.dispatch(checkProAccess());
}

beforeEach(async () => {
  ({ services } = createTestServices());
  store = await createStore(services);
  checkAccessOnDay(0);
});
afterEach(() => jest.restoreAllMocks());

describe('the cached entitlement', () => {
  it.each([
    ['none', 0, 'required'],
    ['trial', 6.99, 'granted'],
    ['trial', 7, 'required'],
    ['pro', 29.99, 'granted'],
    ['pro', 30, 'unverified'],
  ])('with status %s on day %d is %s', (status, day, access) => {
    signIn(status);

    expect(checkAccessOnDay(day)).toBe(access);
  });

  it('keeps an ended trial ended when the clock is set back, also after a restart', async () => {
    signIn('trial');
    checkAccessOnDay(8);
    await store.dispatch(flushState());
    store = await createStore(services);

    expect(checkAccessOnDay(1)).toBe('required');
  });

  it.each(['trial', 'pro'])(
    'with status %s needs verification while the clock is set back',
    status => {
      signIn(status);
      checkAccessOnDay(5);

      expect(checkAccessOnDay(2)).toBe('unverified');
    },
  );

  it('tolerates a clock correction of a few minutes', () => {
    signIn('pro');

    expect(checkAccessOnDay(-0.003)).toBe('granted');
  });

  it.each([-400, 400])(
    'lasts 7 days on a device whose clock is off by %i days',
    offsetDays => {
      checkAccessOnDay(offsetDays);
      signIn('trial');

      expect([
        checkAccessOnDay(offsetDays + 6),
        checkAccessOnDay(offsetDays + 7),
      ]).toEqual(['granted', 'required']);
    },
  );

  it('is renewed by verification after a wrong clock was corrected', () => {
    signIn('pro');
    checkAccessOnDay(365);
    checkAccessOnDay(1);

    store.dispatch(
      cacheEntitlement({
        entitlement: createEntitlement('pro', 1),
        clockMs: Date.now(),
      }),
    );

    expect(checkAccessOnDay(2)).toBe('granted');
  });

  it.each([
    ['an earlier request', createEntitlement('none', -1)],
    [
      'another user',
      {
        ...createEntitlement('none', 1),
        userId: '00000000-0000-4000-8000-000000000000',
      },
    ],
  ])('is not replaced by the late reply to %s', (_name, entitlement) => {
    signIn('pro');

    store.dispatch(cacheEntitlement({ entitlement, clockMs: Date.now() }));

    expect(checkAccessOnDay(0)).toBe('granted');
  });

  it('counts a started day of the trial as a whole one', () => {
    signIn('trial');
    checkAccessOnDay(6.5);

    expect(selectTrialDaysLeft(store.getState())).toBe(1);
  });
});

describe('assertDesignBurnable', () => {
  function checkObject(kind, type) {
    return () =>
      store.dispatch(
        assertDesignBurnable({
          objects: [{ kind, requiresPro: false, payload: { type } }],
        }),
      );
  }

  it.each(
    [['text'], ['shape'], ['art'], ['svg'], ['path', 'contour']].map(
      ([kind, type]) => [kind, type],
    ),
  )('lets a free user burn kind %s', (kind, type) => {
    expect(checkObject(kind, type)).not.toThrow();
  });

  it.each([
    ['image', undefined],
    ['path', 'drawing'],
  ])(
    'refuses kind %s even when its requiresPro flag is false',
    (kind, type) => {
      expect(checkObject(kind, type)).toThrow('proRequired');
    },
  );

  it('lets a trial user burn a photo', () => {
    signIn('trial');

    expect(() =>
      store.dispatch(assertDesignBurnable(PHOTO_DESIGN)),
    ).not.toThrow();
  });

  it('reads the clock itself, and asks for verification of an expired cache', () => {
    signIn('pro');
    jest.spyOn(Date, 'now').mockReturnValue(START_MS + 31 * DAY_MS);

    expect(() => store.dispatch(assertDesignBurnable(PHOTO_DESIGN))).toThrow(
      'proUnverified',
    );
  });
});

describe('clearStaleSecrets', () => {
  beforeEach(() => services.keychain.setSecret('key', 'secret'));

  it("removes an earlier installation's secrets", async () => {
    await store.dispatch(clearStaleSecrets());

    expect(await services.keychain.getSecret('key')).toBeNull();
  });

  it("keeps a signed-in user's secrets", async () => {
    signIn('none');

    await store.dispatch(clearStaleSecrets());

    expect(await services.keychain.getSecret('key')).toBe('secret');
  });
});
