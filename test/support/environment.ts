import { configure } from '@testing-library/react-native';

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 20_000 });

// The server answers when it likes, so no act() could enclose each update.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// A frame that the last unmount asked for must run before Jest takes the environment away.
afterAll(() => new Promise(resolve => requestAnimationFrame(resolve)));
