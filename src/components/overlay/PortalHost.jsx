import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Provides `setLayer(id, element)`. A null `element` removes the layer. */
export const PortalContext = createContext(null);

/** Renders `Portal` content above its children, and hides all but the top layer from screen readers. */
export function PortalHost({ children }) {
  const [elementsById, setElementsById] = useState(() => new Map());

  const setLayer = useCallback((id, element) => {
    setElementsById((previousElements) => {
      const nextElements = new Map(previousElements);
      if (element === null) nextElements.delete(id);
      else nextElements.set(id, element);
      return nextElements;
    });
  }, []);

  // `collapsable` is false because a change of view flattening would remount the native views of every screen.
  return (
    <PortalContext value={setLayer}>
      <View collapsable={false} aria-hidden={elementsById.size > 0} style={styles.content}>
        {children}
      </View>
      {[...elementsById].map(([id, element], index) => (
        <View key={id} collapsable={false} aria-hidden={index < elementsById.size - 1} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </PortalContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
