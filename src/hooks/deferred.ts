import { useOnline } from "@/api/connection";
import { useEffect, useState } from "react";

const loaders: (() => Promise<unknown>)[] = [];

/**
 * Keeps a heavy module out of the web build's first script: `const useTiles = deferred(() => import(…))`.
 * The hook gives the module once it has loaded. Unlike React.lazy it survives being offline, and tries again.
 */
export function deferred<Module>(importModule: () => Promise<Module>): () => Module | undefined {
  let loaded: Module | undefined;
  const load = async () => (loaded ??= await importModule().catch(() => undefined));
  loaders.push(load);

  return function useDeferred() {
    const online = useOnline();
    const [module, setModule] = useState(loaded);
    useEffect(() => {
      if (!module) void load().then(setModule);
    }, [module, online]);
    return module;
  };
}

/** Fetches every deferred module behind the first screen, so that each is there when the signal goes. */
export function usePreloadDeferred(): void {
  useEffect(() => {
    const timer = setTimeout(() => loaders.forEach((load) => void load()), 1500);
    return () => clearTimeout(timer);
  }, []);
}
