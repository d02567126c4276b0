import { GENDERS, UNKNOWN_BASIS } from '@naranhi/core/lib/catalog';
import fc from 'fast-check';
import { ApiFailure } from '../../src/lib/ports/api';
import { StorageFailure } from '../../src/lib/storageEntry';
import { packProduct, storedProductSchema, unpackProduct } from '../../src/lib/storedProduct';
import { launch } from '../support/launch';
import { BASIS, benefit, detailOf, quote } from '../support/productDetail';
import { at, reminderOf } from '../support/reminder';

const WOMAN = { age: 35, gender: 'F' };
const goOffline = (plugins) =>
  plugins.api.getProduct.mockRejectedValue(new ApiFailure('unreachable'));

it('gives back every premium that it packed', () => {
  const row = fc
    .tuple(
      fc.integer({ min: 0, max: 12 }),
      fc.constantFrom(...GENDERS),
      fc.integer({ min: 1, max: 4_000_000_000 }),
      fc.record(
        {
          paymentPeriodYears: fc.constantFrom(null, 20),
          basis: fc.constantFrom(BASIS, UNKNOWN_BASIS),
        },
        { requiredKeys: ['paymentPeriodYears'] },
      ),
    )
    .map((fields) => quote(...fields));
  const asText = ({ age, gender, monthlyPremiumKrw, paymentPeriodYears, basis, productId }) =>
    JSON.stringify([productId, age, gender, monthlyPremiumKrw, paymentPeriodYears, basis]);

  fc.assert(
    fc.property(fc.array(row, { maxLength: 80, size: 'max' }), (premiums) => {
      const detail = detailOf({ premiums, coverages: [benefit('암진단비', 'cancer', 1e7)] });
      const text = JSON.stringify(packProduct({ detail, fetchedAt: '2027-01-07T00:00:00.000Z' }));
      const back = unpackProduct(storedProductSchema.parse(JSON.parse(text))).detail;
      expect(back.premiums.map(asText).sort()).toEqual(premiums.map(asText).sort());
      expect({ ...back, premiums }).toEqual(detail);
    }),
  );
});

describe('500 viewed products of 600 premiums each', () => {
  const premiums = GENDERS.flatMap((gender) =>
    [10, 20, 30].flatMap((paymentPeriodYears) =>
      Array.from({ length: 100 }, (_, age) =>
        quote(age, gender, Math.round((160_000 * 1.04 ** age) / paymentPeriodYears), {
          paymentPeriodYears,
        }),
      ),
    ),
  );
  const ids = Array.from({ length: 500 }, (_, index) => `product-${index}`);

  it.each([
    ['one in five saved, with long benefit lists', 40, 5],
    ['all saved', 12, 1],
  ])('stay under 4 MB with %s, and every saved one is kept', async (_name, benefits, every) => {
    const note = '가입 90일 뒤부터 보장하며, 1년 안에는 절반만 지급';
    const coverages = Array(benefits).fill(benefit('일반암 진단비', 'cancer', 1e7, { note }));
    const first = await launch();
    const { plugins } = first;
    let { services } = first;
    plugins.api.getProduct.mockImplementation(async (id) => detailOf({ id, premiums, coverages }));
    const saved = ids.filter((_id, index) => index % every === 0);

    for (const id of ids) {
      if (id === 'product-300') ({ services } = await launch(plugins));
      await (saved.includes(id) ? services.saved.save(id, WOMAN) : services.products.get(id));
      await services.storage.inTurn(async () => undefined);
    }

    const { entries } = plugins.storage;
    expect(Buffer.byteLength([...entries].flat().join(''))).toBeLessThan(4_000_000);
    const lost = [...saved, ...ids.slice(-50)].filter(
      (id) => !entries.has(`naranhi/product/${id}`),
    );
    expect(lost).toEqual([]);

    goOffline(plugins);
    const oldest = await (await launch(plugins)).services.products.get('product-0');
    expect(oldest.detail.premiums).toHaveLength(600);
  });
});

describe('saving', () => {
  it('keeps the premium with its age, gender and basis', async () => {
    const { plugins, services } = await launch();
    const premiums = [quote(35, 'F', 8160), quote(35, 'M', 9900)];
    plugins.api.getProduct.mockResolvedValue(detailOf({ premiums }));
    await services.saved.save('p', WOMAN);
    expect(services.saved.store.getState().get('p')).toMatchObject({
      priceFor: WOMAN,
      snapshot: { name: '가온 암보험', monthlyPremiumKrw: 8160, basis: BASIS },
    });
  });

  it('fails on a full phone, where the product can still be read', async () => {
    const { plugins, services } = await launch();
    plugins.storage.write.mockRejectedValue(new Error('full'));
    await expect(services.products.get('p')).resolves.toHaveProperty('detail.product.id', 'p');
    await expect(services.saved.save('p', WOMAN)).rejects.toThrow(StorageFailure);
    expect(services.saved.store.getState().size).toBe(0);
  });

  it('works offline only for a product that was viewed before', async () => {
    const { plugins, services } = await launch();
    await services.products.get('seen');
    goOffline(plugins);
    const { saved } = (await launch(plugins)).services;
    await saved.save('seen', WOMAN);
    await expect(saved.save('unseen', WOMAN)).rejects.toMatchObject({ kind: 'unreachable' });
    expect([...saved.store.getState().keys()]).toEqual(['seen']);
  });

  it('can remove a product with its own reminders, and undo both', async () => {
    const { plugins, services } = await launch();
    await services.saved.save('p', WOMAN);
    await services.reminders.save(reminderOf(at(2099, 1, 1), { id: 'its', productId: 'p' }));
    await services.reminders.save(reminderOf(at(2099, 1, 1), { id: 'other' }));
    const before = services.saved.store.getState();

    const undo = await services.saved.remove('p', { withReminders: true });
    expect([...services.reminders.store.getState().keys()]).toEqual(['other']);
    expect(plugins.notifications.pending.size).toBe(1);

    await undo();
    expect(services.saved.store.getState()).toEqual(before);
    expect(plugins.notifications.pending.size).toBe(2);
  });
});
