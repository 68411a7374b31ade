import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { createExpoGlobal, createNativeModules } from './native-stubs';
import { createViewTree, listLabels, type ViewNode } from './view-tree';

const VIEW_TIMEOUT_MS = 30_000;

interface BundleModule {
  path: string;
  code: string;
}

type Factory = (...args: unknown[]) => void;
type Define = (factory: Factory, ...args: unknown[]) => void;

/** Wraps Metro's `__d`, so that the returned list grows by each module that is evaluated. */
function recordEvaluatedModules(globals: object, bundlePath: string): BundleModule[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const evaluatedModules: BundleModule[] = [];
  let definedCount = 0;
  let define: Define | undefined;

  const defineRecordedModule: Define = (factory, ...defineArgs) => {
    const index = definedCount++;
    define?.(
      (...factoryArgs) => {
        // The source map lists the polyfills, and then the modules in order of definition.
        evaluatedModules.push({ path: sources.at(index - definedCount), code: String(factory) });
        factory(...factoryArgs);
      },
      ...defineArgs,
    );
  };
  Object.defineProperty(globals, '__d', {
    // Metro installs its runtime only while this is unset.
    get: () => define && defineRecordedModule,
    set: (metroDefine: Define) => (define = metroDefine),
  });
  return evaluatedModules;
}

/** The host's timers, with numeric ids. None fires after `signal` aborts. */
function createTimers(signal: AbortSignal) {
  function wrapTimer(startTimer: typeof setTimeout | typeof setInterval) {
    return (callback: () => void, delayMs = 0) =>
      Number(startTimer(() => signal.aborted || callback(), delayMs).unref());
  }
  return {
    setTimeout: wrapTimer(setTimeout),
    setInterval: wrapTimer(setInterval),
    requestAnimationFrame: wrapTimer(setTimeout),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/** Runs an exported Android bundle in Node, with `storage` as its AsyncStorage. */
export function launchAndroidBundle(
  bundlePath: string,
  storage: Map<string, string>,
  isConnected = true,
) {
  const lifetime = new AbortController();
  const errors: Error[] = [];
  const commitListeners = new Set<() => void>();
  let views: ViewNode[] = [];
  const { uiManager, sendEvent } = createViewTree((committedViews) => {
    views = committedViews;
    for (const listener of commitListeners) listener();
  });

  const globals = {
    ...createTimers(lifetime.signal),
    // Hermes has these built in.
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: () => undefined },
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException(error: Error) {
      // Firestore logs an error when the stubbed network stays silent.
      if (error.name !== 'console.error') errors.push(error);
      return true;
    },
    RN$registerCallableModule: () => undefined,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: () => undefined,
    nativeFabricUIManager: uiManager,
    nativeModuleProxy: createNativeModules(storage, isConnected),
    expo: createExpoGlobal(),
  };
  const evaluatedModules = recordEvaluatedModules(globals, bundlePath);
  const context = createContext(globals);
  runInContext(readFileSync(bundlePath, 'utf8'), context, bundlePath);
  if (errors[0]) throw errors[0];
  context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  /** Resolves to the topmost view that shows `label` and matches `filter`, once one is committed. */
  function waitForView(label: string, filter = (_view: ViewNode) => true) {
    return new Promise<ViewNode>((resolve, reject) => {
      const timeout = setTimeout(() => {
        const labels = [...new Set(views.flatMap(listLabels))].join(' | ');
        reject(new Error(`No view shows "${label}". Shown: ${labels}`, { cause: errors[0] }));
      }, VIEW_TIMEOUT_MS);
      function checkViews() {
        const matches = views.filter((view) => filter(view) && listLabels(view).includes(label));
        const topmost = matches.at(-1);
        if (!topmost) return;
        clearTimeout(timeout);
        commitListeners.delete(checkViews);
        resolve(topmost);
      }
      commitListeners.add(checkViews);
      checkViews();
    });
  }

  async function pressView(label: string): Promise<void> {
    sendEvent(await waitForView(label, ({ props }) => Boolean(props.onClick)), 'topClick');
  }

  async function enterText(label: string, text: string): Promise<void> {
    const input = await waitForView(label, ({ props }) => 'mostRecentEventCount' in props);
    sendEvent(input, 'topChange', { text, eventCount: 1 });
  }

  return {
    errors,
    evaluatedModules,
    waitForView,
    pressView,
    enterText,
    stop: () => lifetime.abort(),
  };
}
