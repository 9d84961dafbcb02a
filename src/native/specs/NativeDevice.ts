import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Prompts on Android versions that have the permission. iOS prompts on the first connection. */
  requestLocalNetworkPermission(): Promise<void>;
  /** iOS has no status API, so it attempts a connection to a closed port of `host` to find out. */
  isLocalNetworkDenied(host: string): Promise<boolean>;
  setKeepAwake(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('EmberflyDevice');
