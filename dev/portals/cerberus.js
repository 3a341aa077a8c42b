import { randomUUID } from 'node:crypto';
import {
  createFileResponse,
  createHtmlResponse,
  createJsonResponse,
  createRedirect,
} from './responses.js';

export const CERBERUS_USERNAME = 'TestChain';

function createTokenPage(session) {
  session.token = randomUUID();
  return createHtmlResponse('Cerberus', `<meta name="csrftoken" content="${session.token}"/>`);
}

/** The publishedprices file manager. A login replaces the session cookie. */
export function createCerberusHandler(state) {
  const sessions = new Map();

  function createSession(isLoggedIn) {
    const id = randomUUID();
    sessions.set(id, { isLoggedIn, epoch: state.epoch });
    return { session: sessions.get(id), headers: { 'set-cookie': `cftpSID=${id}; Path=/` } };
  }

  return ({ path, form, headers, files }) => {
    const session = sessions.get(/cftpSID=([\w-]+)/.exec(headers.cookie ?? '')?.[1]);
    const hasValidToken = session?.token !== undefined && form.get('csrftoken') === session.token;
    if (path === '/login') {
      if (session?.isLoggedIn === false) {
        return createTokenPage(session);
      }
      const created = createSession(false);
      return { ...createTokenPage(created.session), headers: created.headers };
    }
    if (path === '/login/user') {
      const isAccepted =
        hasValidToken &&
        form.get('username') === CERBERUS_USERNAME &&
        form.get('password') === state.password;
      return isAccepted
        ? createRedirect('/file', createSession(true).headers)
        : createRedirect('/login');
    }
    if (!session?.isLoggedIn || session.epoch !== state.epoch) {
      return createRedirect('/login');
    }
    if (path === '/file') {
      return createTokenPage(session);
    }
    if (path === '/file/json/dir') {
      const rows = files.slice(0, Number(form.get('iDisplayLength') ?? 10));
      return hasValidToken
        ? createJsonResponse({ aaData: rows.map(({ name }) => ({ fname: name })) })
        : { status: 400, body: 'CSRF security check failed' };
    }
    return createFileResponse(files, path.replace('/file/d/', ''));
  };
}
