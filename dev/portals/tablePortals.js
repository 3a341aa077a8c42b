import {
  createFileResponse,
  createHtmlResponse,
  formatLink,
  formatTable,
  paginate,
} from './responses.js';

const SHUFERSAL_CATEGORIES = [null, 'price', 'pricefull', 'promo', 'promofull', 'stores'];
const HAZI_HINAM_TYPES = [null, 'price', 'promotion', 'store'];
const PAGER_WINDOW = 2;

/** Its links carry a signature that is valid until the portal's `epoch` changes. */
export function createShufersalHandler(state) {
  return ({ origin, path, query, files }) => {
    if (path !== '/FileObject/UpdateCategory') {
      return query.get('sig') === String(state.epoch)
        ? createFileResponse(files, path.replace('/blob/', ''))
        : { status: 403, body: '<Error><Code>AuthenticationFailed</Code></Error>' };
    }
    const storeNumber = Number(query.get('storeId'));
    const matches = files
      .filter((file) => file.category === SHUFERSAL_CATEGORIES[query.get('catID')])
      .filter((file) => storeNumber === 0 || file.storeNumber === storeNumber);
    const { pageFiles, pageNumbers } = paginate(matches, query.get('page'), state.pageSize);
    const rows = pageFiles.map(({ name, date, category }) => {
      const link = formatLink(`${origin}/blob/${name}?sv=1&sig=${state.epoch}`);
      return [link, date, '1 KB', 'GZ', category, '1 - סניף', name];
    });
    const links = pageNumbers.map((page) => formatLink(`${path}?catID=0&page=${page}`, page));
    const footer = `<tfoot><tr><td>${links.join(' ')}</td></tr></tfoot>`;
    return createHtmlResponse(`<div id="gridContainer">${formatTable(rows, footer)}</div>`);
  };
}

/** Its pager shows only the pages near the current one. */
export function createSuperPharmHandler({ pageSize }) {
  return ({ path, query, files }) => {
    if (path !== '/') {
      return createFileResponse(
        query.has('bucketName') ? files : [],
        path.replace('/Download/', ''),
      );
    }
    const date = query.get('Date-equals').split('/').reverse().join('-');
    const category = query.get('Category-equals').toLowerCase();
    const matches = files.filter((file) => file.category === category && file.date === date);
    const { pageFiles, pageNumbers } = paginate(matches, query.get('page'), pageSize);
    const rows = pageFiles.map(({ name }, index) => {
      return [
        index,
        name,
        date,
        category,
        'סניף',
        formatLink(`/Download/${name}?bucketName=prices`),
      ];
    });
    const buttons = pageNumbers
      .filter((page) => Math.abs(page - query.get('page')) <= PAGER_WINDOW)
      .map((page) => `<button data-page="${page}">${page}</button>`);
    return createHtmlResponse(
      `${formatTable(rows)}<div class="mvc-grid-pager">${buttons.join('')}</div>`,
    );
  };
}

function createPricesPageHandler(listingPath, pageSize, formatLastCells) {
  return ({ origin, path, query, files }) => {
    if (path !== listingPath) {
      return createFileResponse(files, path.replace('/files/', ''));
    }
    const matches = files.filter(
      (file) => file.type === HAZI_HINAM_TYPES[query.get('t')] && file.date === query.get('d'),
    );
    const { pageFiles, pageNumbers } = paginate(matches, query.get('p'), pageSize);
    const rows = pageFiles.map(({ name, date, category }) => {
      return [date, 'סניף', name, category, ...formatLastCells(origin, name)];
    });
    const items = pageNumbers.map(
      (page) => `<li class="pagination-item">${formatLink(`?p=${page}&s=`, page)}</li>`,
    );
    return createHtmlResponse(`${formatTable(rows)}<ul>${items.join('')}</ul>`);
  };
}

export const createHaziHinamHandler = ({ pageSize }) =>
  createPricesPageHandler('/Prices', pageSize, (origin, name) => [
    '1',
    formatLink(`${origin}/files/${name}`),
  ]);

export const createCityMarketHandler = ({ pageSize }) =>
  createPricesPageHandler('/', pageSize, (origin, name) => [
    'מלא',
    '1',
    formatLink(`/files/${name}`),
  ]);

export function createNetivHandler() {
  return ({ path, query, files }) => {
    if (path === '/Prices/Download') {
      return createFileResponse(files, query.get('fileName'));
    }
    const rows = files
      .filter((file) => file.date === query.get('Date'))
      .map(({ name }) => [name, formatLink(`/Prices/Download?fileName=${name}`)]);
    return createHtmlResponse(formatTable(rows));
  };
}
