import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15000 });

// The whole app runs on real timers and a real database, so updates arrive outside act(). Tests wait with findBy….
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
