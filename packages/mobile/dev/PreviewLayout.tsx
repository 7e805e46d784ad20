import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import './preview.css';

const MIN_WIDE_WINDOW_WIDTH = 900;

interface Props extends PropsWithChildren {
  consoleUrl: string;
}

/** A phone frame beside the dev console, or only the app in a narrow window. */
export function PreviewLayout({ consoleUrl, children }: Props): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <div className={isWide ? 'layout wide' : 'layout'}>
      <div className="phone">
        <main className="phone-screen">{children}</main>
      </div>
      {isWide && (
        <iframe title="Dev console" src={consoleUrl} allow="clipboard-write" />
      )}
    </div>
  );
}
