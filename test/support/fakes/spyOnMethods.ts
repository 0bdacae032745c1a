/** Returns `service` with each method wrapped in a `jest.fn` that calls the original. */
export function spyOnMethods<Service extends object>(service: Service): jest.Mocked<Service> {
  const entries = Object.entries(service).map(([name, member]) => [
    name,
    typeof member === 'function' ? jest.fn(member) : member,
  ]);
  return Object.fromEntries(entries);
}
