import { linkState } from "@/api/connection";
import { useEffect, useState } from "react";
import { proxy, useSnapshot } from "valtio";

const PRELOAD_AFTER_MS = 1000;
const RETRY_MS = 2000;

const notAskedFor = new Set<() => Promise<unknown>>();
const scripts = proxy({ missing: false });

async function keepTrying<Module>(importModule: () => Promise<Module>): Promise<Module> {
  for (let failuresOnline = 0; ;) {
    try {
      const module = await importModule();
      scripts.missing = false;
      return module;
    } catch {
      // The first failure may be the signal going, before anything else has noticed.
      failuresOnline = linkState.online ? failuresOnline + 1 : 0;
      if (failuresOnline > 1) scripts.missing = true;
      await new Promise((resume) => setTimeout(resume, RETRY_MS));
    }
  }
}

/**
 * Keeps a heavy module out of the web build's first script: `const useTiles = deferred(() => import(…))`.
 * The hook gives the module once it has loaded. Unlike React.lazy it survives being offline, and tries again.
 */
export function deferred<Module>(importModule: () => Promise<Module>): () => Module | undefined {
  let loading: Promise<Module> | undefined;
  let loaded: Module | undefined;
  function load() {
    notAskedFor.delete(load);
    return (loading ??= keepTrying(importModule).then((module) => (loaded = module)));
  }
  notAskedFor.add(load);

  return function useDeferred() {
    const [module, setModule] = useState(loaded);
    useEffect(() => {
      if (!module) void load().then(setModule);
    }, [module]);
    return module;
  };
}

/** A module that has loaded may defer further ones. */
async function loadAll(): Promise<void> {
  while (notAskedFor.size > 0) await Promise.all([...notAskedFor].map((load) => load()));
}

/** Fetches every deferred module behind the first screen, so that each is there when the signal goes. */
export function usePreloadDeferred(): void {
  useEffect(() => {
    const timer = setTimeout(loadAll, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** True while the server answers but withholds a script, as it does once a new release has replaced them. */
export function useScriptMissing(): boolean {
  return useSnapshot(scripts).missing;
}
