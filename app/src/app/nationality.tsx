import type { ReactElement } from 'react';
import { NationalityScreen } from '../features/help/nationality-screen';
import { navigateBack } from '../ui/navigate-back';

export default function NationalityRoute(): ReactElement {
  return <NationalityScreen onChosen={navigateBack} />;
}
