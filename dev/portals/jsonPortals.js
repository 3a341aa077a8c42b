import { createFileResponse, createHtmlResponse, createJsonResponse } from './responses.js';

const BINA_CATEGORIES = [null, 'stores', 'price', 'promo', 'pricefull', 'promofull'];
const BINA_MAX_ROW_COUNT = 1000;

export function createBinaHandler() {
  return ({ origin, path, query, files }) => {
    if (path === '/MainIO_Hok.aspx') {
      const category = BINA_CATEGORIES[query.get('WFileType')];
      const storeNumber = Number(query.get('WStore'));
      const rows = files
        .filter((file) => category === null || file.category === category)
        .filter((file) => storeNumber === 0 || file.storeNumber === storeNumber)
        .slice(0, BINA_MAX_ROW_COUNT);
      return createJsonResponse(rows.map(({ name }) => ({ FileNm: name })));
    }
    if (path === '/Select_Store.aspx') {
      const codes = new Set([0, ...files.map((file) => file.storeNumber ?? 0)]);
      return createJsonResponse([...codes].map((code) => ({ Kod: String(code) })));
    }
    if (path === '/Download.aspx') {
      return createJsonResponse([{ SPath: `${origin}/Download/${query.get('FileNm')}` }]);
    }
    return createFileResponse(files, path.replace('/Download/', ''));
  };
}

export function createLaibcatalogHandler({ feedId }) {
  return ({ path, query, files }) => {
    if (path !== '/webapi/api/getfiles') {
      return createFileResponse(files, path.replace(`/webapi/${feedId}/`, ''));
    }
    return query.get('edi') === feedId
      ? createJsonResponse(
          files.map(({ name, category }) => ({ fileName: name, fileType: category })),
        )
      : { status: 400, body: 'No branches' };
  };
}

export function createCarrefourHandler({ today }) {
  const getDirectory = (date) => date.replaceAll('-', '');
  return ({ path, query, files }) => {
    const selectFiles = (directory) => files.filter(({ date }) => getDirectory(date) === directory);
    if (path !== '/') {
      const [, directory, name] = path.split('/');
      return createFileResponse(selectFiles(directory), name);
    }
    const directory = query.get('p')?.replace('./', '') ?? getDirectory(today);
    const rows = selectFiles(directory).map(({ name, bytes }) => ({ name, size: bytes.length }));
    return createHtmlResponse(
      `<script>\nconst path = '${directory}';\nconst files = ${JSON.stringify(rows)};\nrender(files[0]);</script>`,
    );
  };
}
