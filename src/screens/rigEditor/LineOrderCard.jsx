import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LineOrderSheet } from './LineOrderSheet';

/**
 * Opens the "Order on the line" step.
 * @param {{ components: object, onOpen: () => void }} props `components` is the result of useComponentList
 */
export function LineOrderCard({ components, onOpen }) {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    onOpen();
    setIsOpen(true);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon="swap-vertical"
        title="Order on the line"
        subtitle="Move and insert parts"
        hasChevron
        onPress={openSheet}
      />
      {/* A sheet is above every screen, so it is hidden during a visit to Upgrade. */}
      <LineOrderSheet isVisible={isOpen && isFocused} components={components} onClose={() => setIsOpen(false)} />
    </Card>
  );
}
