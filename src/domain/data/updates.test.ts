import {
  createCustomLoad,
  createHandloadSeed,
  createLargeSeed,
  createRifle,
  createUserData,
} from '../../../test/fakes/records';
import { deleteCustomLoad, deleteRifle, saveCustomLoad, saveRifle } from './updates';
import { findActiveRifle } from './userData';

const STAMP = { id: 'new', timestamp: '2026-12-01T00:00:00.000Z' };

test('deleting the active rifle activates the newest remaining one', () => {
  const rifles = [
    createRifle({ id: 'active' }),
    createRifle({ id: 'newest', isActive: false, createdAt: '2026-06-01T00:00:00Z' }),
    createRifle({ id: 'oldest', isActive: false, createdAt: '2025-06-01T00:00:00Z' }),
  ];
  expect(findActiveRifle(deleteRifle(createUserData({ rifles }), 'active').value.rifles).id).toBe(
    'newest',
  );
});

test('a custom load in use is not deleted', () => {
  expect(deleteCustomLoad(createUserData(createHandloadSeed()), 'load-1').message).toMatch(
    '“Tikka T3x”',
  );
});

test('a 201st rifle is refused', () => {
  expect(saveRifle(createUserData(createLargeSeed()), STAMP, createRifle()).message).toMatch(
    '200 rifles',
  );
});

test('a 501st custom load is refused', () => {
  expect(
    saveCustomLoad(createUserData(createLargeSeed()), STAMP, createCustomLoad()).message,
  ).toMatch('500');
});
