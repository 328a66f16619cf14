import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/language-context';
import { useDial } from '../state/use-dial';
import { Button } from '../ui/button';

export function EmergencyCallButton(): ReactElement {
  const t = useMessages(commonMessages);
  const dialNumber = useDial();
  return (
    <Button variant="danger" icon={Phone} label={t.call112} onPress={() => dialNumber(EMERGENCY_NUMBER)} />
  );
}
