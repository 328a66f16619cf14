import { formatDistance } from '@travel-safety/domain/text/format';
import type { WalkingRoute } from '@travel-safety/domain/wayfinding/walk';
import type { WalkingProfile } from '@travel-safety/domain/wayfinding/walking-costs';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { ListCard } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ToggleRow } from '../../ui/toggle-row';
import { formatMinutes } from './guidance-text';

// A smaller difference or stretch is a crossing or a corner, and not worth her attention.
const MIN_NOTABLE_DISTANCE_M = 20;

interface ProfileChoiceProps {
  routeByProfile: Record<WalkingProfile, WalkingRoute>;
  profile: WalkingProfile;
  onChange(profile: WalkingProfile): void;
}

/** Shows what the night route's detour costs and what the direct route passes through. */
export function ProfileChoice({ routeByProfile, profile, onChange }: ProfileChoiceProps): ReactElement {
  const t = useMessages(walkMessages);
  const lang = useLang();
  const { night, direct } = routeByProfile;
  const detourM = Math.max(0, night.distanceM - direct.distanceM);
  const listCautions = ({ secludedM }: WalkingRoute): string[] =>
    secludedM >= MIN_NOTABLE_DISTANCE_M ? [`${t.secluded(formatDistance(secludedM, lang))}.`] : [];

  if (Math.max(detourM, direct.secludedM - night.secludedM) < MIN_NOTABLE_DISTANCE_M) {
    const cautions = listCautions(night);
    return (
      <Notice
        tone={cautions.length > 0 ? 'warning' : 'info'}
        icon={Moon}
        body={[t.noDetour, ...cautions].join(' ')}
      />
    );
  }

  const detourMinutes = night.minutes - direct.minutes;
  const detourCosts = [
    ...(detourMinutes > 0 ? [`+${formatMinutes(detourMinutes, lang)}`] : []),
    `+${formatDistance(detourM, lang)}`,
  ];
  const texts = {
    night: {
      title: `${t.nightRoute} · ${detourCosts.join(', ')}`,
      details: [`${t.nightRouteDetail}.`, ...listCautions(night)],
    },
    direct: {
      title: `${t.directRoute} · ${formatMinutes(direct.minutes, lang)}`,
      details: listCautions(direct),
    },
  };
  return (
    <View role="radiogroup" aria-label={t.routeChoice}>
      <ListCard>
        {(['night', 'direct'] as const).map((option) => (
          <ToggleRow
            key={option}
            role="radio"
            isChecked={option === profile}
            title={texts[option].title}
            detail={texts[option].details.join(' ') || undefined}

            onChange={() => onChange(option)}
          />
        ))}
      </ListCard>
    </View>
  );
}
