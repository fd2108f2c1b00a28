import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

const TAPPABLE_ROLES = /^(button|tab|checkbox|radio|switch|link|menuitem)$/;
const PAD_LAYOUT = { x: 0, y: 0, width: 300, height: 180 };
const ZIGZAG = [
  [30, 120],
  [70, 40],
  [110, 130],
  [160, 50],
  [210, 120],
  [270, 80],
];

/** An open sheet hides the controls behind it. */
function front() {
  const sheet = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(modal => modal.props.visible);
  return sheet ? within(sheet) : screen;
}

/** Waits for the one enabled control with that label or line of text, and presses it. */
export async function tap(name) {
  await userEvent.press(
    await waitFor(() =>
      front().getByRole(TAPPABLE_ROLES, { name, disabled: false }),
    ),
  );
}

/** Replaces the text of the first field with that label. */
export async function type(label, text) {
  const [field] = await waitFor(() => front().getAllByLabelText(label));
  await userEvent.paste(field, text);
}

/** Waits until the text is on the screen, once or more. */
export const see = text => screen.findAllByText(text);

export const untilGone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Draws one stroke through the `[x, y]` points, on a pad of 300 by 180. */
export async function drawSignature(points = ZIGZAG) {
  const pad = await screen.findByLabelText('Signature pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: PAD_LAYOUT } });
  const touches = points.map(([x, y]) => ({ x, y }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { ...touches[0], state: State.BEGAN },
      ...touches.map(touch => ({ ...touch, state: State.ACTIVE })),
      { ...touches.at(-1), state: State.END },
    ]),
  );
}

/** From the editor up to, but not including, Submit. */
export async function sign({ signer = 'Manager', name = 'Jonas Weller' } = {}) {
  await tap('Sign & submit');
  await tap(signer);
  await type('Signer’s name', name);
  await drawSignature();
}

export const untilHome = () =>
  screen.findByRole('button', { name: 'Scan facility tag' });

/** From the editor back to Home. */
export async function signAndSubmit(options?) {
  await sign(options);
  await tap('Submit');
  await untilHome();
}
