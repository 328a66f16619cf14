import { pack } from '@travel-safety/content/pack';
import type { Embassy } from '@travel-safety/domain/content/embassy';
import {
  findEmbassy,
  findStaffedMission,
  formatLineName,
  listEuAlternatives,
} from '@travel-safety/domain/help/embassy';
import type { ReactElement } from 'react';
import { embassyMessages } from '../../i18n/embassy';
import { useLang, useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScreenTips } from '../../ui/screen-tips';
import { Section } from '../../ui/section';
import { MissionCard } from './mission-card';
import { PhoneRow } from './phone-row';

function EuEmbassyList({ embassies }: { embassies: Embassy[] }): ReactElement {
  const t = useMessages(embassyMessages);
  const lang = useLang();
  return (
    <Section title={t.euEmbassies}>
      <ScreenTips screen="eu-embassies" />
      <ListCard>
        {embassies.map((embassy) => {
          const mission = findStaffedMission(embassy);
          const line = mission?.lines[0];
          return (
            line && (
              <PhoneRow
                key={line.phone}
                label={embassy.countryName[lang]}
                detail={mission.address?.[lang]}
                {...line}
              />
            )
          );
        })}
      </ListCard>
    </Section>
  );
}

export function EmbassyDetails({ countryCode }: { countryCode: string }): ReactElement {
  const t = useMessages(embassyMessages);
  const lang = useLang();
  if (countryCode === 'GE') return <Notice tone="info" title={t.citizenTitle} body={t.citizenBody} />;

  const { missions = [], emergencyLines = [], note } = findEmbassy(pack.embassies, countryCode) ?? {};
  const euEmbassies = listEuAlternatives(pack.embassies, countryCode);
  const hasMission = missions.length > 0;
  const isAbroad = hasMission && !missions.some(({ isInGeorgia }) => isInGeorgia);
  return (
    <>
      {emergencyLines.length > 0 && (
        <Section title={t.emergencyLines}>
          <ListCard>
            {emergencyLines.map((line) => (
              <PhoneRow key={line.phone} label={formatLineName(line, lang)} {...line} />
            ))}
          </ListCard>
        </Section>
      )}
      {!hasMission && <Notice tone="warning" title={t.noRecordTitle} body={t.noRecordBody} />}
      {isAbroad && <Notice tone="warning" title={t.abroadTitle} body={t.abroadBody} />}
      {note && <Notice tone="info" body={note[lang]} />}
      {hasMission && (
        <Section title={t.missions} footnote={emergencyLines.length === 0 ? t.noEmergencyLine : undefined}>
          {missions.map((mission) => (
            <MissionCard
              key={`${mission.kind}-${mission.cityId}`}
              countryCode={countryCode}
              mission={mission}
            />
          ))}
        </Section>
      )}
      {euEmbassies.length > 0 && <EuEmbassyList embassies={euEmbassies} />}
    </>
  );
}
