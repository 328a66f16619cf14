import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayHostProps {
  overlay: ReactElement | null;
  children: ReactNode;
}

/** Shows `overlay` above `children` and hides them from TalkBack meanwhile. On iOS, `aria-modal` does that. */
export function OverlayHost({ overlay, children }: OverlayHostProps): ReactElement {
  return (
    <View collapsable={false} style={styles.fill}>
      <View
        collapsable={false}
        importantForAccessibility={overlay ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
