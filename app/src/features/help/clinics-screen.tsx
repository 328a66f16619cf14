import { pack } from '@travel-safety/content/pack';
import type { Place } from '@travel-safety/domain/content/place';
import { listClinics } from '@travel-safety/domain/help/clinics';
import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { helpMessages } from '../../i18n/help';
import { useMessages } from '../../i18n/language-context';
import { useDial } from '../../state/use-dial';
import { useRecentFix } from '../../state/use-recent-fix';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenTips } from '../../ui/screen-tips';
import { Section } from '../../ui/section';
import { ClinicCard } from './clinic-card';
import { PositionNotice } from './position-notice';

export function ClinicsScreen(): ReactElement {
  const t = useMessages(helpMessages);
  const dialNumber = useDial();
  const fix = useRecentFix();
  const clinics = listClinics(pack.places, fix);
  // The nearest 24/7 clinic can be hours away, so a closer hospital is listed before it.
  const nearestHospital = fix && clinics[0]?.place.category === 'hospital' ? clinics[0] : undefined;

  const renderClinics = (category: Place['category']): ReactElement[] =>
    clinics
      .filter((clinic) => clinic.place.category === category && clinic !== nearestHospital)
      .map((clinic) => <ClinicCard key={clinic.place.id} clinic={clinic} />);

  return (
    <Screen
      title={t.clinics}
      footer={
        <Button
          variant="danger"
          icon={Phone}
          label={t.ambulance}
          onPress={() => dialNumber(EMERGENCY_NUMBER)}
        />
      }
    >
      {!fix && <PositionNotice />}
      {nearestHospital && (
        <Section title={t.nearestHospital} footnote={t.straightLine}>
          <ClinicCard clinic={nearestHospital} />
        </Section>
      )}
      <Section title={t.roundTheClock} footnote={fix ? t.straightLine : undefined}>
        {renderClinics('clinic24')}
      </Section>
      <ScreenTips screen="clinics" />
      <Section title={t.otherHospitals}>{renderClinics('hospital')}</Section>
    </Screen>
  );
}
