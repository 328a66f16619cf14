import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { scrollContentStyles } from '../../ui/screen';

interface MapPanelProps {
  /** Its height relative to that of the map above it. */
  heightRatio: number;
  /** Spans the full width, above the padded content. */
  header?: ReactNode;
  children: ReactNode;
}

/** The scrolling part of a screen whose map stays in place. The screen must have a footer, which clears SOS. */
export function MapPanel({ heightRatio, header, children }: MapPanelProps): ReactElement {
  return (
    <View style={{ flex: heightRatio }}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        {header}
        <View style={scrollContentStyles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}
