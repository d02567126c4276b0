import fc from 'fast-check';
import { expect, test } from 'vitest';
import { kstDate, nextKstMidnight } from '../src/lib/kst';

const inSeoul = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Seoul' });
const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});

test("the date is Seoul's, and lasts exactly until the next midnight", () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const midnight = nextKstMidnight(instant).getTime();
      expect(kstDate(instant)).toBe(inSeoul.format(instant));
      expect(inSeoul.format(midnight - 1)).toBe(kstDate(instant));
      expect(inSeoul.format(midnight)).not.toBe(kstDate(instant));
    }),
  );
});
