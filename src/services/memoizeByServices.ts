import type { AppServices } from './AppServices';

/** Returns a getter for a stateful object of which each app instance needs exactly one. */
export function memoizeByServices<Value, Rest extends unknown[]>(
  createValue: (services: AppServices, ...rest: Rest) => Value,
): (services: AppServices, ...rest: Rest) => Value {
  const values = new WeakMap<AppServices, Value>();
  return (services, ...rest) => {
    const value = values.get(services) ?? createValue(services, ...rest);
    values.set(services, value);
    return value;
  };
}
