// A Stryker test runner that keeps the bundled suite loaded and switches mutants in place. Stryker's
// runner for Vitest starts a new worker for each mutant, which costs far more than the tests do.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { performance } from 'node:perf_hooks';
import { setImmediate, setTimeout } from 'node:timers';
import { pathToFileURL } from 'node:url';
import { format } from 'node:util';
import { compileFunction } from 'node:vm';
import * as vitest from 'vitest';

const BUNDLE = 'tests/bundle/suite.cjs';
/** The tests run in virtual time, so one that is idle for this long will never end. */
const IDLE_MS = 20;

const stryker = (globalThis.__stryker__ ??= {});
const require = createRequire(import.meta.url);

/** Evaluates the bundle anew, and gives its tests. */
function collect(evaluate) {
  const tests = [];
  const withEach = (declare) =>
    Object.assign(declare, {
      each: (rows) => (title, body) =>
        rows.forEach((row) => {
          const values = Array.isArray(row) ? row : [row];
          const shown = values.slice(0, title.match(/%[sdij]/g)?.length ?? 0);
          declare(format(title, ...shown), () => body(...values));
        }),
    });
  const test = withEach((name, run) => {
    const namesakes = tests.filter((other) => other.name === name).length;
    tests.push({ id: `${name} #${namesakes}`, name, run });
  });
  const describe = withEach((_, body) => body());
  evaluate((name) => (name === 'vitest' ? { ...vitest, test, describe } : require(name)));
  return tests;
}

/** Resolves to why the test failed, or to undefined. */
function failureOf({ run }) {
  return new Promise((resolve) => {
    const giveUp = () => setTimeout(resolve, IDLE_MS, 'The test never ended');
    setImmediate(giveUp);
    Promise.resolve()
      .then(run)
      .then(
        () => setImmediate(resolve),
        (error) => resolve(String(error)),
      );
  });
}

function createRunner() {
  const bundle = compileFunction(readFileSync(BUNDLE, 'utf8'), ['bundleUrl', 'require']);
  const evaluate = bundle.bind(undefined, pathToFileURL(BUNDLE).href);
  /** Neighbouring mutants tend to fall to the same test, so the latest killers run first. */
  const rank = new Map();
  let kills = 0;
  let tests;

  return {
    capabilities: () => ({ reloadEnvironment: true }),

    async dryRun() {
      const results = [];
      for (const test of collect(evaluate)) {
        stryker.currentTestId = test.id;
        const startMs = performance.now();
        const failureMessage = await failureOf(test);
        const timeSpentMs = performance.now() - startMs;
        const { id, name } = test;
        results.push({ id, name, timeSpentMs, failureMessage, status: failureMessage ? 1 : 0 });
      }
      return { status: 'complete', tests: results, mutantCoverage: stryker.mutantCoverage };
    },

    async mutantRun({ activeMutant, mutantActivation, testFilter, hitLimit }) {
      Object.assign(stryker, { activeMutant: undefined, hitLimit: undefined, hitCount: undefined });
      tests ??= collect(evaluate);
      Object.assign(stryker, { activeMutant: activeMutant.id, hitLimit, hitCount: 0 });
      let suite = tests;
      try {
        if (mutantActivation === 'static') suite = collect(evaluate);
      } catch (error) {
        return { status: 'killed', killedBy: [], failureMessage: String(error), nrOfTests: 0 };
      }
      const covering = suite.filter(({ id }) => testFilter?.includes(id) ?? true);
      covering.sort((a, b) => (rank.get(b.id) ?? 0) - (rank.get(a.id) ?? 0));
      for (const [index, test] of covering.entries()) {
        const failureMessage = await failureOf(test);
        if (!failureMessage) continue;
        // An earlier mutant may have spoiled state that the tests share. That would kill nothing.
        Object.assign(stryker, { activeMutant: undefined, hitLimit: undefined });
        if (suite === tests && (await failureOf(test))) {
          tests = undefined;
          return { status: 'error', errorMessage: `"${test.name}" fails without the mutant` };
        }
        rank.set(test.id, ++kills);
        return { status: 'killed', killedBy: [test.id], failureMessage, nrOfTests: index + 1 };
      }
      return { status: 'survived', nrOfTests: covering.length };
    },
  };
}

export const strykerPlugins = [{ kind: 'TestRunner', name: 'in-process', factory: createRunner }];
