import { type Lang, mapLanguages } from '@travel-safety/domain/language';
import type { ReactElement } from 'react';
import { wayBackMessages } from '../../i18n/way-back';
import { ReadingAids } from './reading-aids';
import { StreetSign } from './street-sign';

/** Asks a driver to go to a written address. */
export function DestinationSign({ getLines }: { getLines(lang: Lang): string[] }): ReactElement {
  return (
    <>
      <StreetSign overline={`${wayBackMessages.ka.takeMeHere}:`} lines={getLines('ka')} />
      <ReadingAids
        text={mapLanguages((lang) => `${wayBackMessages[lang].takeMeHere}: ${getLines(lang).join(', ')}`)}
      />
    </>
  );
}
