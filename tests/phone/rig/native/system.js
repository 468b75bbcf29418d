// Stands in for React Native's own modules.

export function systemModules({ model, clock, conditions, spoken }) {
  const { platform, width, height, scale, apiLevel, colorScheme, reducesMotion } = model;
  const constants = (values) => ({ getConstants: () => values });
  const answering = (value) => (answer) => answer(value);
  const screen = { width, height, scale, fontScale: 1 };
  const linking = {
    getInitialURL: async () => null,
    canOpenURL: async (url) => url.startsWith('mailto:') && conditions.hasMail,
  };
  const announce = (text, { queue = false } = {}) => spoken.push({ text, isQueued: queue });
  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      ...(platform === 'ios'
        ? { osVersion: '18.0', interfaceIdiom: 'phone' }
        : { Version: apiLevel, uiMode: 'normal' }),
    }),
    DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    AppState: constants({ initialAppState: 'active' }),
    I18nManager: constants({ isRTL: false }),
    Appearance: { getColorScheme: () => colorScheme },
    LinkingManager: linking,
    IntentAndroid: linking,
    AccessibilityManager: {
      getCurrentReduceMotionState: answering(reducesMotion),
      getCurrentVoiceOverState: answering(false),
      announceForAccessibility: announce,
      announceForAccessibilityWithOptions: announce,
    },
    AccessibilityInfo: {
      isReduceMotionEnabled: answering(reducesMotion),
      isTouchExplorationEnabled: answering(false),
      announceForAccessibility: announce,
    },
    NativeMicrotasksCxx: { queueMicrotask: (run) => void Promise.resolve().then(run) },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run) => clock.after(1, () => run({ didTimeout: false, timeRemaining: () => 50 })),
      cancelIdleCallback: clock.cancel,
    },
  };
}
