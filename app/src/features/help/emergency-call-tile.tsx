import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { helpMessages } from '../../i18n/help';
import { useMessages } from '../../i18n/language-context';
import { useDial } from '../../state/use-dial';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { TitleRow } from '../../ui/title-row';
import { Touchable } from '../../ui/touchable';

export function EmergencyCallTile(): ReactElement {
  const t = useMessages(helpMessages);
  const common = useMessages(commonMessages);
  const styles = useStyles();
  const dialNumber = useDial();
  return (
    <Touchable
      aria-label={common.call112}
      accessibilityHint={t.emergencyServices}
      onPress={() => dialNumber(EMERGENCY_NUMBER)}
      style={styles.tile}
    >
      <TitleRow>
        <Text variant="display" color="onDanger" style={styles.number}>
          {EMERGENCY_NUMBER}
        </Text>
        <Icon glyph={PhoneCall} size={52} color="onDanger" />
      </TitleRow>
      <Text variant="title" color="onDanger">
        {t.callNow}
      </Text>
      <Text color="onDanger">{t.emergencyServices}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.danger,
  },
  number: { fontSize: 72, lineHeight: 84 },
}));
