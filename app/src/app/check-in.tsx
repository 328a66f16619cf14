import { parseCheckInMinutes } from '@travel-safety/domain/check-in/duration-choice';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckInScreen } from '../features/check-in/check-in-screen';

export default function CheckInRoute(): ReactElement {
  // A parameter that a link repeats arrives as an array.
  const { minutes = '', note = '' } = useLocalSearchParams();
  return (
    <CheckInScreen
      key={`${minutes}:${note}`}
      initialMinutes={parseCheckInMinutes(String(minutes))}
      initialNote={String(note)}
    />
  );
}
