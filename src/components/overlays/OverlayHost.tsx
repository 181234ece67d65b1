import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

const SetOverlayContext = createContext<(id: string, content: ReactNode) => void>(() => {
  throw new Error('OverlayPortal requires an OverlayHost ancestor');
});

/**
 * Draws dialogs and sheets above the navigator and hides everything below the last one from screen
 * readers. It replaces Modal: iOS silently fails to present a picker while a Modal closes.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setOverlay = useCallback((id: string, content: ReactNode) => {
    setOverlays((previous) => {
      const next = new Map(previous);
      if (content === null) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);

  return (
    <SetOverlayContext value={setOverlay}>
      <View className="flex-1">
        <View aria-hidden={overlays.size > 0} collapsable={false} className="flex-1">
          {children}
        </View>
        {[...overlays].map(([id, content], index) => (
          <View key={id} aria-hidden={index < overlays.size - 1} className="absolute inset-0">
            {content}
          </View>
        ))}
      </View>
    </SetOverlayContext>
  );
}

/** Renders its children in the OverlayHost. They lose the navigation context. */
export function OverlayPortal({ children }: PropsWithChildren) {
  const setOverlay = useContext(SetOverlayContext);
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [children, id, setOverlay]);
  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);
  return null;
}
