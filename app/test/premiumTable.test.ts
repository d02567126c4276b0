import { GENDERS } from '@naranhi/core/lib/catalog';
import { choosePrice } from '@naranhi/core/lib/price';
import fc from 'fast-check';
import { layOutChart } from '../src/lib/premiumChart';
import { ageBands, premiumPoints, quotedPeriods } from '../src/lib/premiumTable';
import { BASIS, detailOf, quote } from './support/productDetail';

const AREA = { left: 40, right: 340, top: 10, bottom: 130 };
const ages = (from, to) => Array.from({ length: to - from + 1 }, (_, i) => from + i);
const spans = (bands) => bands.map(({ fromAge, toAge }) => [fromAge, toAge]);
const bandsOf = (premiums, period = null) =>
  ageBands(premiumPoints(detailOf({ premiums }), period));

const anyPeriod = fc.constantFrom(null, 10, 20, 20, 20);
const anyDetail = fc
  .uniqueArray(
    fc
      .tuple(
        fc.integer({ min: 25, max: 42 }),
        fc.constantFrom(...GENDERS),
        fc.integer({ min: 1, max: 3_000_000 }),
        anyPeriod,
      )
      .map(([age, gender, won, paymentPeriodYears]) =>
        quote(age, gender, won, { paymentPeriodYears }),
      ),
    {
      selector: (row) => [row.age, row.gender, row.paymentPeriodYears].join(),
      maxLength: 70,
      size: 'max',
    },
  )
  .map((premiums) => detailOf({ premiums }));

describe('the age-band table', () => {
  it('groups by decade, from the first disclosed age to the last', () => {
    const bands = bandsOf(ages(19, 34).map((age) => quote(age, 'F', age * 100)));
    expect(spans(bands)).toEqual([
      [19, 19],
      [20, 29],
      [30, 34],
    ]);
    expect(bands[1].cells).toEqual({ F: expect.objectContaining({ lowKrw: 2000, highKrw: 2900 }) });
  });

  it('keeps age 0', () => {
    expect(spans(bandsOf([quote(0, 'M', 900), quote(1, 'M', 800)]))).toEqual([[0, 1]]);
  });

  it('starts a new band where the sum insured changes', () => {
    const half = { basis: { ...BASIS, sumInsuredKrw: 5_000_000 } };
    const bands = bandsOf([quote(60, 'F', 900), quote(61, 'F', 950), quote(62, 'F', 500, half)]);
    expect(spans(bands)).toEqual([
      [60, 61],
      [62, 62],
    ]);
  });

  it('offers only the payment periods quoted for that person', () => {
    const premiums = [30, 10, null].map((years) =>
      quote(35, 'F', 1000, { paymentPeriodYears: years }),
    );
    const detail = detailOf({ premiums: [...premiums, quote(35, 'M', 1000)] });
    expect(quotedPeriods(detail, { age: 35, gender: 'F' })).toEqual([10, 30]);
  });

  it('states, for every age in a band, the range and period that person is shown', () => {
    const property = fc.property(anyDetail, anyPeriod, (detail, paymentPeriodYears) => {
      const bands = ageBands(premiumPoints(detail, paymentPeriodYears));
      const disclosed = [...new Set(detail.premiums.map((row) => row.age))].sort((a, b) => a - b);
      expect(bands.flatMap((band) => ages(band.fromAge, band.toAge))).toEqual(disclosed);

      for (const { fromAge, toAge, cells } of bands) {
        for (const gender of GENDERS) {
          const prices = ages(fromAge, toAge).map((age) =>
            choosePrice(detail.product, detail.premiums, { age, gender, paymentPeriodYears }),
          );
          const amounts = prices.map((price) => price.monthlyPremiumKrw);
          const cell = cells[gender];
          expect(amounts.every((amount) => (amount === null) === !cell)).toBe(true);
          if (!cell) continue;
          expect([cell.lowKrw, cell.highKrw]).toEqual([Math.min(...amounts), Math.max(...amounts)]);
          for (const price of prices)
            expect(price.paymentPeriodYears).toBe(cell.paymentPeriodYears);
        }
      }
    });
    fc.assert(property);
  });
});

describe('the chart', () => {
  it('has round ticks from zero', () => {
    const premiums = ages(19, 61).map((age) => quote(age, 'M', age * 350));
    const chart = layOutChart(premiumPoints(detailOf({ premiums }), null), AREA);
    expect(chart.amountTicks.map((tick) => tick.amountKrw)).toEqual([0, 10_000, 20_000, 30_000]);
    expect(chart.ageTicks.map((tick) => tick.age)).toEqual([20, 30, 40, 50, 60]);
    expect(chart.runs).toHaveLength(1);
  });

  it('plots every premium inside its area, with no line across a gap or a change of period', () => {
    const property = fc.property(anyDetail, anyPeriod, (detail, period) => {
      const points = premiumPoints(detail, period);
      fc.pre(new Set(points.map((point) => point.age)).size > 1);
      const { runs, ageTicks } = layOutChart(points, AREA);

      expect(ageTicks.length).toBeGreaterThan(1);
      expect(runs.flatMap((run) => run.points)).toHaveLength(points.length);
      for (const run of runs) {
        const { age, paymentPeriodYears } = run.points[0];
        run.points.forEach((point, index) => {
          expect(point).toMatchObject({ age: age + index, gender: run.gender, paymentPeriodYears });
          expect(point.x >= AREA.left && point.x <= AREA.right).toBe(true);
          expect(point.y >= AREA.top && point.y <= AREA.bottom).toBe(true);
        });
      }
    });
    fc.assert(property);
  });
});
