import { PACK_FORMAT } from '../../../core/pack/container.js';
import { createFakeCatalogSource } from '../../../dev/fakes/createFakeCatalogSource.js';
import { createBuiltCatalog } from '../../../dev/testing/catalogFixtures.js';
import { openPhone } from '../../../dev/testing/catalogHarness.js';

/** Opens a phone on a catalog of one product, which it reads from `packs` or from `documents`. */
async function openPhoneWithLayout(layout, product = {}) {
  const builtCatalog = createBuiltCatalog(
    { 'alpha-1': { 101: 590 } },
    { products: { 101: product } },
  );
  const source = await createFakeCatalogSource(builtCatalog, { isPacksOnly: false });
  const { documents } = source.store;
  if (layout === 'documents') {
    documents.set('meta/snapshot', { version: 'v1' });
  }
  return { phone: await openPhone(source), documents };
}

test.each(['packs', 'documents'])('an unknown category in %s is read as none', async (layout) => {
  const { phone } = await openPhoneWithLayout(layout, { defaultCategory: 'dairy & eggs' });

  await phone.sync();

  expect((await phone.catalog.getProducts(['101'])).get('101').defaultCategory).toBeNull();
});

test('a publishedAt that is not a string is ignored', async () => {
  const { phone, documents } = await openPhoneWithLayout('documents');
  documents.get('meta/snapshot').publishedAt = { seconds: 1, nanoseconds: 0 };

  expect(await phone.sync()).toMatchObject({ publishedAt: null });
});

test('a product without a name fails the sync as corrupt', async () => {
  const { phone, documents } = await openPhoneWithLayout('documents');
  delete documents.get('products/101').name;

  await expect(phone.sync()).rejects.toMatchObject({
    code: 'corrupt',
    message: expect.stringContaining('products/101'),
  });
});

test('a pack format older than the app fails the sync as publishing', async () => {
  const { phone, documents } = await openPhoneWithLayout('packs');
  documents.get('meta/snapshot').format = PACK_FORMAT - 1;

  await expect(phone.sync()).rejects.toMatchObject({ code: 'publishing' });
});
