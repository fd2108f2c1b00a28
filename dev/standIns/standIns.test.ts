import { POSITION_WAIT } from '@doorpost/domain';
import { createStandIns } from '.';

const DOOR = { latitude: 47.14, longitude: 9.52 };

test('the clock runs due timers in order, each at its own time', () => {
  const { clock } = createStandIns();
  const ranAt = [];
  clock.setTime(0);
  [30, 10, 99].forEach(delay =>
    clock.after(delay, () => ranAt.push(clock.now())),
  );

  clock.advance(50);

  expect(ranAt).toEqual([10, 30]);
});

test('storage writes a value over 2 MB of UTF-8 but cannot read it back', async () => {
  const { storage } = createStandIns();

  await storage.setItem('large', 'ä'.repeat(1024 * 1024 + 1));

  await expect(storage.getItem('large')).rejects.toThrow('too big');
});

test('a held tag answers one scan only', async () => {
  const { tags } = createStandIns();
  const { signal } = new AbortController();
  tags.hold('04A2B3C4D5E680');
  await tags.scan(signal);

  tags.scan(signal);

  expect(tags.isScanning()).toBe(true);
});

test('a capture that sees only a poor fix times out with that fix', async () => {
  const { position, clock } = createStandIns();
  position.moveTo(DOOR, 120);
  const capture = position.capture();

  clock.advance(POSITION_WAIT);

  expect(await capture).toEqual({
    status: 'timedOut',
    fix: { ...DOOR, accuracy: 120 },
  });
});
