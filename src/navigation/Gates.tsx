import { NavigationContainer } from '@react-navigation/native';
import { useState, type FC, type ReactElement } from 'react';
import { Screen } from '../components/ui';
import { useNow } from '../hooks/useNow';
import { useAppSelector } from '../hooks/useStore';
import { selectGate, type Gate } from '../redux/session/selectors';
import { FirstSyncScreen } from '../screens/signIn/FirstSyncScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import {
  accountScreens,
  paywallScreens,
  reconnectScreens,
  signUpScreens,
} from './accountScreens';
import { facilityScreens } from './facilityScreens';
import { reportScreens } from './reportScreens';
import { setupScreens } from './setupScreens';
import { Stack } from './stack';
import { Tabs } from './Tabs';

/** Only the current gate's screens exist, so nothing can navigate past it. */
const SCREENS: Record<Exclude<Gate, 'starting'>, ReactElement> = {
  signIn: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      {signUpScreens}
    </>
  ),
  firstSync: <Stack.Screen name="FirstSync" component={FirstSyncScreen} />,
  paywall: (
    <>
      {paywallScreens}
      {accountScreens}
    </>
  ),
  reconnect: (
    <>
      {reconnectScreens}
      {accountScreens}
    </>
  ),
  open: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      {reportScreens}
      {facilityScreens}
      {setupScreens}
      {accountScreens}
    </>
  ),
};

export const Gates: FC = () => {
  const now = useNow();
  const dueGate = useAppSelector(state => selectGate(state, now));
  const [writing, setWriting] = useState(false);
  // A subscription that lapses waits for the work in hand: a customer may be signing it.
  const lapsed = dueGate === 'paywall' || dueGate === 'reconnect';
  const gate = lapsed && writing ? 'open' : dueGate;

  if (gate === 'starting') {
    return <Screen />;
  }
  return (
    <NavigationContainer
      onStateChange={state =>
        setWriting(
          state?.routes.some(
            ({ name }) => name === 'ReportEditor' || name === 'FacilityForm',
          ) ?? false,
        )
      }
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={gate}>{SCREENS[gate]}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
