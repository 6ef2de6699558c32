import { createContext, runInContext } from 'node:vm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PageRunner, SILENCE_MS } from './pageRunner';

let runner: PageRunner;

beforeEach(() => {
  vi.useFakeTimers();
  runner = new PageRunner();
});
afterEach(() => vi.useRealTimers());

function loadPage() {
  const page = createContext({
    ReactNativeWebView: { postMessage: (message: string) => runner.pageReplied(message) },
  });
  runner.pageLoaded((script) => runInContext(script, page));
}
const loadDeafPage = () => runner.pageLoaded(() => {});

test('calls made before and after the page loads each get their own result', async () => {
  const early = runner.run('Promise.resolve([1, null])');
  loadPage();
  expect(await Promise.all([early, runner.run('6 * 7')])).toEqual([[1, null], 42]);
});

test('an expression that throws fails alone', async () => {
  loadPage();
  const [bad, good] = [runner.run('missing()'), runner.run('1')];
  await expect(bad).rejects.toThrow('missing is not defined');
  expect(await good).toBe(1);
});

test('a call under way when the page is killed is answered by a new page', async () => {
  loadDeafPage();
  const result = runner.run('1');
  runner.pageDied();
  expect(runner.wantedPage.getState()).toBe(1);
  loadPage();
  expect(await result).toBe(1);
});

test('a page killed while idle is replaced only when it is next needed', async () => {
  loadDeafPage();
  runner.pageDied();
  expect(runner.wantedPage.getState()).toBeNull();
  const result = runner.run('1');
  expect(runner.wantedPage.getState()).toBe(1);
  loadPage();
  expect(await result).toBe(1);
});

test('a silent page is replaced, even while new calls keep coming', async () => {
  loadDeafPage();
  const first = runner.run('1');
  vi.advanceTimersByTime(SILENCE_MS - 1);
  const second = runner.run('2');
  vi.advanceTimersByTime(1);
  expect(runner.wantedPage.getState()).toBe(1);
  loadPage();
  expect(await Promise.all([first, second])).toEqual([1, 2]);
});

test('a page that has answered everything is left alone', async () => {
  loadPage();
  await runner.run('1');
  vi.runAllTimers();
  expect(runner.wantedPage.getState()).toBe(0);
});

test('a call that no page survives fails, and later ones still work', async () => {
  const doomed = runner.run('1');
  vi.runAllTimers();
  await expect(doomed).rejects.toThrow('keeps stopping');
  const later = runner.run('2');
  loadPage();
  expect(await later).toBe(2);
});
