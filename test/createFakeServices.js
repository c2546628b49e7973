import { randomUUID } from 'node:crypto';

import { createFakeStorage } from './createFakeStorage';

export function createFakeServices(overrides) {
  return {
    storage: createFakeStorage(),
    shareText: jest.fn(async () => 'shared'),
    pickTextFile: jest.fn(async () => null),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn(async () => true) },
    createId: randomUUID,
    getCurrentDate: () => new Date('2027-01-08T09:41:00Z'),
    ...overrides,
  };
}
