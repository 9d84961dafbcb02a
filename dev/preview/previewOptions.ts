import type { AppConfig } from '../../src/services/deviceServices';
import type { FakeBilling } from '../billing.fake';
import type { FakePhone, FakePhoneState } from '../standIns/fakePhone';

/** What a browser test sets before the page loads. */
export interface PreviewOptions {
  config?: Partial<AppConfig>;
  /** The phone's text size setting: 2 is 200%. */
  fontScale?: number;
  phone?: Partial<FakePhoneState>;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** For browser tests to drive and observe. */
    standIns: { phone: FakePhone; billing: FakeBilling };
  }
}
