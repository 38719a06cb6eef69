import { useEffect, useState } from 'react';

import { playHaptic } from '../../services/device/haptics';

/** Holds a chart's selection. Each change plays a haptic tick, and new `items` restore `defaultIndex`. */
export function useSelectedIndex(
  items: readonly unknown[],
  defaultIndex: number,
): [selectedIndex: number, selectIndex: (index: number) => void] {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [previousItems, setPreviousItems] = useState(items);

  if (items !== previousItems) {
    setPreviousItems(items);
    setSelectedIndex(null);
  }

  useEffect(() => {
    if (selectedIndex !== null) playHaptic('selection');
  }, [selectedIndex]);

  return [selectedIndex ?? defaultIndex, setSelectedIndex];
}
