import fc from 'fast-check';
import { createErrorFault, type Fault } from '../../../dev/fakeApi/createFakeApi';
import { COLLECTIONS } from '../../../src/records/rows';
import { EMAIL, OTHER_EMAIL } from '../testDevice';

export const DEVICE_COUNT = 3;
export const EMAILS = [EMAIL, OTHER_EMAIL];
/** Longer than the request timeout and the first retry, so a request can follow its own retry. */
export const MAX_DELAY_MS = 40_000;

const collection = fc.constantFrom(...COLLECTIONS);
const fault = fc.constantFrom<Fault>(
  { type: 'lostResponse' },
  { type: 'networkError' },
  createErrorFault(503, 'service_unavailable'),
  { type: 'delay', delayMs: 500 },
  { type: 'delay', delayMs: MAX_DELAY_MS },
);

function defineAction<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc
    .tuple(fc.nat(DEVICE_COUNT - 1), fc.record<Fields>(fields))
    .map(([deviceIndex, values]) => ({ type, deviceIndex, ...values }));
  return { weight, arbitrary };
}

const action = fc.oneof(
  defineAction('add', 12, { collection }),
  defineAction('edit', 12, { collection, rowIndex: fc.nat(3) }),
  defineAction('delete', 4, { collection, rowIndex: fc.nat(3) }),
  defineAction('deleteAll', 2, {}),
  defineAction('setConnected', 8, { isConnected: fc.boolean() }),
  defineAction('addFault', 10, { fault, route: fc.constantFrom('PUT', 'GET', 'DELETE') }),
  defineAction('failStorage', 2, {}),
  defineAction('skewClock', 4, { skewMs: fc.constantFrom(-86_400_000, -3, 3, 86_400_000) }),
  defineAction('restart', 4, {}),
  defineAction('signOut', 2, {}),
  defineAction('signIn', 5, { email: fc.constantFrom(EMAIL, ...EMAILS) }),
  defineAction('wait', 6, { durationMs: fc.constantFrom(600, 6_000, 45_000) }),
);

export const actionSequence = fc.array(action, { maxLength: 80, size: 'max' });
export type Action = typeof action extends fc.Arbitrary<infer T> ? T : never;
