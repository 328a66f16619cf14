import { formatPhone } from '@travel-safety/domain/help/format-phone';
import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { helpMessages } from '../../i18n/help';
import { useMessages } from '../../i18n/language-context';
import { useDial } from '../../state/use-dial';
import { Icon } from '../../ui/icon';
import { FixedArea } from '../../ui/large-text';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PhoneRowProps {
  phone: string;
  label: string;
  detail?: string;
  sourceIds: string[];
}

/** A row of a `ListCard` that dials `phone`. */
export function PhoneRow({ phone, label, detail, sourceIds }: PhoneRowProps): ReactElement {
  const t = useMessages(helpMessages);
  const styles = useStyles();
  const dialNumber = useDial();
  const isEmergency = phone === EMERGENCY_NUMBER;
  const formattedPhone = formatPhone(phone);
  return (
    <Touchable
      accessibilityHint={t.call(formattedPhone)}
      onPress={() => dialNumber(phone)}
      style={styles.row}
    >
      <View style={styles.heading}>
        <View style={styles.texts}>
          <FixedArea>
            <Text
              variant={phone.startsWith('+') ? 'heading' : 'display'}
              color={isEmergency ? 'dangerText' : 'primary'}
            >
              {formattedPhone}
            </Text>
          </FixedArea>
          <Text variant="label">{label}</Text>
        </View>
        <View style={[styles.symbol, isEmergency && styles.emergencySymbol]}>
          <Icon glyph={Phone} size={20} color={isEmergency ? 'onDanger' : 'onPrimary'} />
        </View>
      </View>
      {detail !== undefined && <Text variant="detail">{detail}</Text>}
      <SourceNote sourceIds={sourceIds} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
  symbol: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.primary },
  emergencySymbol: { backgroundColor: colors.danger },
}));
