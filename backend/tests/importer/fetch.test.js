import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { expandPlaceholders } from '../../src/importer/fetch/placeholders.js';
import { LIMITS } from '../../src/importer/limits.js';
import { readPlan } from '../../src/importer/read-plan.js';
import {
  buildMonitorPage,
  PLAN_OPTIONS,
  readPlanFiles,
  serveFiles,
  startServer,
} from './helpers.js';

const PAGE = buildMonitorPage();
const buildDayPage = (day, nextPage) => buildMonitorPage({ title: `${day}.1.2027`, nextPage });
const readSource = (source, options) => readPlan([source], { ...PLAN_OPTIONS, ...options });

describe('links', () => {
  test('follows the refresh cycle once and leaves stale pages out', async () => {
    const origin = await serveFiles({
      '/subst_001.htm': buildDayPage(11, 'subst_002.htm'),
      '/subst_002.htm': buildDayPage(12, 'subst_001.htm'),
      '/subst_003.htm': buildDayPage(13, 'subst_001.htm'),
    });
    expect((await readSource(`${origin}/subst_001.htm`)).publishedDates).toEqual([
      '2027-01-11',
      '2027-01-12',
    ]);
  });

  test("follows a frameset's plan frames", async () => {
    const frames = ['subst_title.htm', 'f1/subst_001.htm', 'f2/subst_001.htm'];
    const plan = await readPlanFiles({
      'index.htm': `<html><frameset>${frames.map((source) => `<frame src="${source}">`).join('')}</frameset></html>`,
      'f1/subst_001.htm': buildDayPage(11, 'subst_001.htm'),
      'f2/subst_001.htm': buildDayPage(12),
    });
    expect(plan.publishedDates).toEqual(['2027-01-11', '2027-01-12']);
  });

  test("does not leave a file's directory", async () => {
    const plan = await readPlanFiles({
      'plan/a.htm': buildDayPage(11, '../b.htm'),
      'b.htm': buildDayPage(12),
    });
    expect(plan.publishedDates).toEqual(['2027-01-11']);
    expect(plan.warnings).toEqual([expect.stringContaining('is not followed')]);
  });

  test('sends no request to another origin, for a link or a redirect', async () => {
    const handleForeignRequest = vi.fn((_request, response) => response.end(PAGE));
    const foreignOrigin = await startServer(handleForeignRequest);
    const origin = await startServer((request, response) => {
      if (request.url === '/link') response.end(buildDayPage(11, foreignOrigin));
      else response.writeHead(302, { Location: foreignOrigin }).end();
    });
    await readSource(`${origin}/link`);
    await expect(readSource(`${origin}/redirect`)).rejects.toThrow('redirects to another origin');
    expect(handleForeignRequest).not.toHaveBeenCalled();
  });

  test('resolves links against the address after a redirect', async () => {
    const pages = { '/new/a.htm': buildDayPage(11, 'b.htm'), '/new/b.htm': buildDayPage(12) };
    const origin = await startServer((request, response) => {
      if (pages[request.url]) response.end(pages[request.url]);
      else response.writeHead(301, { Location: '/new/a.htm' }).end();
    });
    expect((await readSource(origin)).publishedDates).toHaveLength(2);
  });

  test('stops an endless chain of pages', async () => {
    const origin = await startServer((request, response) =>
      response.end(buildDayPage(11, `${request.url}x`)),
    );
    await expect(readSource(`${origin}/x`)).rejects.toThrow('limit of 200 pages');
  });
});

describe('requests', () => {
  test('sends the credentials of the URL to every page', async () => {
    const authorizations = [];
    const origin = await startServer((request, response) => {
      authorizations.push(request.headers.authorization);
      response.end(buildDayPage(11, 'b.htm'));
    });
    await readSource(`${origin.replace('//', '//schule:p%40ss@')}/a.htm`);
    expect(authorizations).toEqual(Array(2).fill(`Basic ${btoa('schule:p@ss')}`));
  });

  test('an error names the address without credentials and query', async () => {
    const origin = await startServer((_request, response) => response.writeHead(401).end());
    const source = `${origin.replace('//', '//schule:secret@')}/a.htm?token=secret`;
    await expect(readSource(source)).rejects.toMatchObject({
      message: `${origin}/a.htm: the server answered with HTTP status 401`,
    });
  });

  test('an invalid URL is not repeated in the error', async () => {
    const error = await readSource('https://schule:sec#ret@school.example/').catch(
      (thrown) => thrown,
    );
    expect(error.message).toContain('percent-encode');
    expect(error.message).not.toContain('sec#ret');
  });

  test.each([
    ['ETag', 'if-none-match', '"v1"'],
    ['Last-Modified', 'if-modified-since', 'Mon, 06 Jan 2020 06:10:00 GMT'],
  ])('reuses the cached page when %s is unchanged', async (validator, condition, value) => {
    const statuses = [];
    const origin = await startServer((request, response) => {
      statuses.push(request.headers[condition] === value ? 304 : 200);
      response.writeHead(statuses.at(-1), { [validator]: value }).end(PAGE);
    });
    const responseCache = new Map();
    const firstPlan = await readSource(origin, { responseCache });
    expect(await readSource(origin, { responseCache })).toEqual(firstPlan);
    expect(statuses).toEqual([200, 304]);
  });

  test.each([
    [
      'redirects in a loop',
      (response) => response.writeHead(302, { Location: '/' }).end(),
      'redirects more than 5 times',
    ],
    [
      'sends too much',
      (response) => response.end(Buffer.alloc(LIMITS.fileBytes + 1)),
      'limit of 5 MB',
    ],
    [
      'closes the connection early',
      (response) =>
        response.writeHead(200, { 'Content-Length': 9999 }).write(PAGE, () => response.destroy()),
      'the request failed',
    ],
  ])('fails when the server %s', async (_description, respond, message) => {
    const origin = await startServer((_request, response) => respond(response));
    await expect(readSource(origin)).rejects.toThrow(message);
  });

  test('fails when the timeout ends a response that stalls', async () => {
    const controller = new AbortController();
    const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
    onTestFinished(() => timeoutSpy.mockRestore());
    const origin = await startServer((_request, response) =>
      response.write('<html>', () => controller.abort()),
    );
    await expect(readSource(origin)).rejects.toThrow('the request timed out after 15 s');
  });
});

describe('placeholders', () => {
  test('{week} and {year} name this ISO week and the next', () => {
    expect(expandPlaceholders('{year}/{week}.htm', '2027-01-01', 7)).toEqual([
      '2026/53.htm',
      '2027/01.htm',
    ]);
  });

  test('{date} names each weekday in the given pattern', () => {
    expect(expandPlaceholders('{date}_{date:DDMMYY}', '2027-01-15', 3)).toEqual([
      '2027-01-15_150127',
      '2027-01-18_180127',
    ]);
  });

  test('a day without a file is left out', async () => {
    const origin = await serveFiles({ '/20270112.htm': PAGE });
    expect((await readSource(`${origin}/{date:YYYYMMDD}.htm`)).publishedDates).toEqual([
      '2027-01-12',
    ]);
  });

  test('fails when no day has a file', async () => {
    const origin = await serveFiles({});
    await expect(readSource(`${origin}/{date}.htm`)).rejects.toThrow(
      '2027-01-11.htm: the file does not exist',
    );
  });
});
