import { useColors } from '@reader/phone/src/ui/tokens';
import { ReaderApp } from '@reader/wear-os/src/ReaderApp';
import { WearApp } from '@reader/wear-os/src/WearApp';
import { mapKeys } from 'es-toolkit';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import { type CSSProperties, type ReactNode, use, useState } from 'react';
import { PhoneConditionsPanel } from './panel/PhoneConditionsPanel';
import { SystemActivity } from './panel/SystemActivity';
import { PhoneFrame } from './phone/PhoneFrame';
import { sampleBook } from './sampleBook';
import type { BrowserDevices } from './services/createBrowserDevices';
import { resetDevices } from './services/savedConditions';
import { WatchColumn } from './watches/WatchColumn';
import './simulator.css';

const STAND_INS = [
  { family: 'phoneMaker', name: 'Apple Watch' },
  { family: 'fitness', name: 'Garmin' },
] as const;

export function Simulator({
  devicesPromise,
}: {
  devicesPromise: Promise<BrowserDevices>;
}): ReactNode {
  const devices = use(devicesPromise);
  const { phone, watches } = devices;
  const colorVariables = mapKeys(useColors(), (_color, name) => `--${name}`) as CSSProperties;
  // A phone-sized window shows either the phone or the watches.
  const [areWatchesOpen, setAreWatchesOpen] = useState(false);

  function addSampleBook(): void {
    setAreWatchesOpen(false);
    phone.services.documentSource.shareDocuments([sampleBook]);
  }

  return (
    <div className="simulator" style={colorVariables}>
      <PhoneFrame devices={devices} />
      <aside className={areWatchesOpen ? 'watches open' : 'watches'}>
        <header>
          <div>
            <h1>Smartwatch Ebook Reader</h1>
            <p>
              Scroll over a watch, or click it and use the arrow keys, to turn its crown. Esc goes
              back.
            </p>
          </div>
          <button className="primary" onClick={addSampleBook}>
            Add a sample book
          </button>
          <button onClick={() => void resetDevices()}>Reset</button>
        </header>
        <div className="watch-columns">
          <WatchColumn
            devices={devices}
            family="openPlatform"
            name="Wear OS"
            caption="The real reader"
          >
            <WearApp services={watches.openPlatform.services} />
          </WatchColumn>
          {STAND_INS.map(({ family, name }) => (
            <WatchColumn
              key={family}
              devices={devices}
              family={family}
              name={name}
              caption="Stand-in with the Wear OS screens"
            >
              <ReaderApp
                services={watches[family].services}
                receiver={watches[family].receiver}
                connection={null}
              />
            </WatchColumn>
          ))}
        </div>
        <PhoneConditionsPanel phone={phone} />
        <SystemActivity phone={phone} />
      </aside>
      <button
        className="view-toggle"
        aria-label={areWatchesOpen ? 'Show the phone' : 'Show the watches'}
        onClick={() => setAreWatchesOpen(!areWatchesOpen)}
      >
        {areWatchesOpen ? <Smartphone size={14} /> : <Watch size={14} />}
      </button>
    </div>
  );
}
