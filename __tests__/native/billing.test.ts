import { createNativeBilling } from '../../src/native/billing';
import NativeBilling from '../../src/native/specs/NativeBilling';
import { createNativeError, setPlatform } from './support/platform';

jest.mock('../../src/native/specs/NativeBilling', () => ({
  __esModule: true,
  default: {
    getPrice: jest.fn(),
    purchaseProduct: jest.fn(),
    listUnfinishedPurchases: jest.fn(),
  },
}));

const USER_ID = '3f0c1a52-7f0e-4f0b-9a53-0d6f6f1f8a11';
const billing = createNativeBilling();

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
});

it.each([
  ['ios', 'purchased', 'apple'],
  ['android', 'alreadyOwned', 'google'],
] as const)(
  'returns the receipt on %s for status=%s',
  async (os, status, store) => {
    setPlatform(os);
    NativeBilling.purchaseProduct.mockResolvedValue({ status, token: 'token' });

    expect(await billing.buyPro(USER_ID)).toEqual({
      status,
      receipt: { store, token: 'token' },
    });
  },
);

it.each(['pending', 'cancelled'])(
  'returns no receipt for status=%s',
  async status => {
    NativeBilling.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.buyPro(USER_ID)).toEqual({ status });
  },
);

it('buys the trial product on iOS', async () => {
  NativeBilling.purchaseProduct.mockResolvedValue({ status: 'cancelled' });

  await billing.startTrial(USER_ID);

  expect(NativeBilling.purchaseProduct).toHaveBeenCalledWith(
    'app.emberfly.trial',
    USER_ID,
  );
});

it('leaves the trial to the backend on Android', async () => {
  setPlatform('android');

  expect(await billing.startTrial(USER_ID)).toBeNull();
  expect(NativeBilling.purchaseProduct).not.toHaveBeenCalled();
});

it('lists unfinished purchases as receipts', async () => {
  NativeBilling.listUnfinishedPurchases.mockResolvedValue(['token']);

  expect(await billing.listUnfinishedPurchases()).toEqual([
    { store: 'apple', token: 'token' },
  ]);
});

it.each([
  ['storeUnavailable', 'storeUnavailable'],
  ['productNotFound', 'storeUnavailable'],
  ['purchaseFailed', 'purchaseFailed'],
])('maps the native code %s to %s', async (nativeCode, code) => {
  NativeBilling.getPrice.mockRejectedValue(createNativeError(nativeCode));

  await expect(billing.getProPrice()).rejects.toMatchObject({ code });
});
