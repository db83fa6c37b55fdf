// The portals' content is in a store, because a changed context value would make React search every
// mounted screen for its consumers.
import { omit } from "es-toolkit";
import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import { useRequiredContext } from "@/lib/use-required-context";

/** The content of each portal by its id, in mount order. */
type PortalStore = StoreApi<Record<string, ReactNode>>;

const PortalContext = createContext<PortalStore | null>(null);

export function PortalProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState<PortalStore>(() => createStore(() => ({})));
  return <PortalContext value={store}>{children}</PortalContext>;
}

export function PortalHost(): ReactElement[] {
  const contentById = useStore(useRequiredContext(PortalContext, "PortalProvider"));
  return Object.entries(contentById).map(([id, content]) => (
    <Fragment key={id}>{content}</Fragment>
  ));
}

/** Renders `children` in the `PortalHost` of the nearest `PortalProvider`, in the same frame. */
export function Portal({ children }: { children: ReactNode }): null {
  const store = useRequiredContext(PortalContext, "PortalProvider");
  const id = useId();
  useLayoutEffect(() => store.setState({ [id]: children }), [store, id, children]);
  useLayoutEffect(() => () => store.setState(omit(store.getState(), [id]), true), [store, id]);
  return null;
}
