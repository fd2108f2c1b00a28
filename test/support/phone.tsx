import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LINDEN_COURT } from '../../dev/demo/places';
import { screenOf } from '../../dev/preview/devices';
import { createStandIns } from '../../dev/standIns';
import { settingsFor } from '../../dev/standIns/settings';
import { App } from '../../src/App';
import { writeCredentials } from '../../src/storage/credentials';
import { tap, type, untilHome } from './actions';
import { codeMailedTo } from './backend';
import { openLink } from './link';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const MOST_KEYS_IN_A_SLICE = 30;
const links = [];

afterEach(() => links.splice(0).forEach(link => link.close()));

/** redux-persist stages one key of a slice on each timer tick, and writes after the last. */
async function untilCacheIsWritten() {
  for (let tick = 0; tick < MOST_KEYS_IN_A_SLICE; tick++) {
    await new Promise(resolve => setTimeout(resolve));
  }
}

/** A phone at Linden Court's door, with every stand-in as a property. The app is not running yet. */
export async function aPhone({
  device = 'phone',
  landscape = false,
  signedInAs = null,
} = {}) {
  const services = createStandIns();
  const link = await openLink(services.network);
  links.push(link);
  services.position.moveTo(LINDEN_COURT);
  if (signedInAs) {
    await writeCredentials(services.secrets, {
      token: signedInAs.token,
      userId: signedInAs.id,
    });
  }

  const size = { ...screenOf(device, landscape), scale: 2, fontScale: 1 };
  const metrics = { insets: INSETS, frame: { x: 0, y: 0, ...size } };
  const settings = settingsFor(link.url);

  const phone = {
    ...services,
    link,
    settings,
    launch() {
      Dimensions.set({ window: size, screen: size });
      render(
        <SafeAreaProvider initialMetrics={metrics}>
          <App services={services} settings={settings} />
        </SafeAreaProvider>,
      );
    },
    async quit() {
      await screen.unmountAsync();
      await untilCacheIsWritten();
    },
    async restart() {
      await phone.quit();
      phone.launch();
    },
    /** Through the sign-in screens, with the mailed code. */
    async signIn({ email }) {
      await type('E-mail address', email);
      await tap('Send code');
      await screen.findAllByLabelText('Sign-in code');
      await type('Sign-in code', await codeMailedTo(email));
    },
    /** Walks to a facility, or to any other door with a tag, and holds the phone to it. */
    holdTag(door) {
      services.position.moveTo(door);
      services.tags.hold(door.nfcUid);
    },
    /** From Home. */
    async scan(door) {
      phone.holdTag(door);
      await tap('Scan facility tag');
    },
    goOffline: () => act(async () => services.network.setOnline(false)),
    goOnline: () => act(async () => services.network.setOnline(true)),
    passTime: duration => act(async () => services.clock.advance(duration)),
    /** Switches to another app and back, which also makes this one sync. */
    async leaveAndReturn() {
      await act(async () => services.foreground.setActive(false));
      await act(async () => services.foreground.setActive(true));
    },
  };
  return phone;
}

/** A phone that is signed in as `member`, has synced, and shows Home. */
export async function aPhoneOf(member, options = {}) {
  const phone = await aPhone({ ...options, signedInAs: member });
  phone.launch();
  await untilHome();
  return phone;
}
