import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

export type LazyScreen<Props> = ((props: Props) => ReactElement | null) & { preload: () => Promise<void> };

/** Like React.lazy, but a preloaded screen draws in its first frame, and a late one without Suspense's 300 ms pause. */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyScreen<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => {
    loaded ??= await load();
  };

  function Lazy(props: Props): ReactElement | null {
    const [{ Screen, error }, setState] = useState<{ Screen?: ComponentType<Props>; error?: Error }>({
      Screen: loaded,
    });
    useEffect(() => {
      if (!Screen)
        preload().then(
          () => setState({ Screen: loaded }),
          (failure: Error) => setState({ error: failure }),
        );
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen {...props} /> : null;
  }
  return Object.assign(Lazy, { preload });
}
