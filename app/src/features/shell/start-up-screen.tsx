import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../ui/spinner';
import { createStyleHook } from '../../ui/theme';

/** Continues the splash screen's colour behind the SOS button until the router has rendered a screen. */
export function StartUpScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Spinner color="onHeader" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.header },
}));
