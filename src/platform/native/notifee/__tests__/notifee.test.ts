jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@notifee/react-native', () => jest.requireActual('./fakeNotifee').createFakeNotifee());

const NOW = Date.parse('2027-01-08T08:30:00Z');
const LABELS = {
  getChannelName: (channel) => `${channel} name`,
  getActionTitle: (action) => `${action} title`,
  hiddenDoseBody: 'hidden body',
};
const DOSE = {
  id: 'dose/1',
  channel: 'dose',
  title: 'Title',
  body: '<b>A & D</b>',
  fireAt: NOW + 60_000,
  hasDoseActions: true,
};

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

/** Notifee reads the platform when it loads, so each test loads the modules again. */
function loadLibrary(os) {
  jest.resetModules();
  jest.requireMock('react-native').Platform.OS = os;
  return jest.requireMock('@notifee/react-native');
}

async function createPush(os) {
  const library = loadLibrary(os);
  const logError = jest.fn();
  const push = jest
    .requireActual('../pushService')
    .createNativePushService({ getNow: Date.now }, logError);
  await push.setLabels(LABELS);
  return { ...library, push, logError, listener: jest.fn().mockResolvedValue() };
}

describe.each(['android', 'ios'])('the push service on %s', (os) => {
  it('does not prompt before register', async () => {
    const { push, system, listener } = await createPush(os);

    push.onMessage(listener);

    expect(await push.getAccess()).toMatchObject({ isAllowed: false });
    expect(system.promptCount).toBe(0);
  });

  it('is allowed after register', async () => {
    const { push } = await createPush(os);

    await push.register();

    expect(await push.getAccess()).toEqual({
      isAllowed: true,
      allowsExactAlarms: true,
      blockedChannels: [],
    });
  });

  it('creates a one-shot trigger', async () => {
    const { push, system } = await createPush(os);

    await push.schedule(DOSE);

    expect(system.triggers.get('dose/1').trigger).toMatchObject({
      timestamp: NOW + 60_000,
      repeatFrequency: -1,
    });
  });

  it('displays a notification whose time is not in the future', async () => {
    const { push } = await createPush(os);

    await push.schedule({ ...DOSE, fireAt: NOW, hasDoseActions: false });

    expect(await push.listDisplayedIds()).toEqual(['dose/1']);
  });

  it('cancels one trigger', async () => {
    const { push } = await createPush(os);
    await push.schedule(DOSE);
    await push.schedule({ ...DOSE, id: 'dose/2' });

    await push.cancel('dose/1');

    expect(await push.listPendingIds()).toEqual(['dose/2']);
  });

  it('reports a press on the body', async () => {
    const { push, system, listener, EventType } = await createPush(os);
    push.onMessage(listener);

    system.emitForegroundEvent({ type: EventType.PRESS, detail: { notification: { id: 'move' } } });

    expect(listener.mock.calls).toEqual([
      [{ notificationId: 'move', action: null, opensApp: true }],
    ]);
  });

  it('reports an action', async () => {
    const { push, system, listener, EventType } = await createPush(os);
    push.onMessage(listener);

    await system.emitBackgroundEvent({
      type: EventType.ACTION_PRESS,
      detail: { notification: DOSE, pressAction: { id: 'skip' } },
    });

    expect(listener.mock.calls).toEqual([
      [{ notificationId: 'dose/1', action: 'skip', opensApp: os === 'ios' }],
    ]);
  });

  it('ignores a dismissal', async () => {
    const { push, system, listener, EventType } = await createPush(os);
    push.onMessage(listener);

    await system.emitBackgroundEvent({ type: EventType.DISMISSED, detail: { notification: DOSE } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('logs a failure of the listener before the background event ends', async () => {
    const { push, system, logError, EventType } = await createPush(os);
    push.onMessage(() => Promise.reject(new Error('disk full')));

    await system.emitBackgroundEvent({ type: EventType.PRESS, detail: { notification: DOSE } });

    expect(logError).toHaveBeenCalledWith('handle notification press', new Error('disk full'));
  });
});

it('keeps a line break on Android', async () => {
  const { push, system } = await createPush('android');

  await push.schedule({ ...DOSE, body: 'first\nsecond' });

  expect(system.triggers.get('dose/1').notification.body).toBe('first<br>second');
});

it.each([
  ['android', '&lt;b&gt;A &amp; D&lt;/b&gt;'],
  ['ios', '<b>A & D</b>'],
])('passes markup to %s as %s', async (os, expectedBody) => {
  const { push, system } = await createPush(os);

  await push.schedule(DOSE);

  expect(system.triggers.get('dose/1').notification.body).toBe(expectedBody);
});

it.each([
  ['android', 1],
  ['ios', 0],
])('reports the initial notification on %s %d times', async (os, expectedCount) => {
  const { push, system, listener } = await createPush(os);
  system.initialNotification = { notification: DOSE, pressAction: { id: 'default' } };

  push.onMessage(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

describe('on Android', () => {
  it.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('selects for allowsExactAlarms=%s the alarm type %s', async (allowsExactAlarms, typeName) => {
    const { push, system, AlarmType } = await createPush('android');
    system.allowsExactAlarms = allowsExactAlarms;

    await push.schedule(DOSE);

    expect(system.triggers.get('dose/1').trigger.alarmManager).toEqual({
      type: AlarmType[typeName],
    });
  });

  it('opens the app from the body and not from an action', async () => {
    const { push, system } = await createPush('android');

    await push.schedule(DOSE);

    const { pressAction, actions } = system.triggers.get('dose/1').notification.android;
    expect(pressAction).toEqual({ id: 'default', launchActivity: 'default' });
    expect(actions.map((action) => action.pressAction)).toEqual([
      { id: 'taken' },
      { id: 'skip' },
      { id: 'snooze' },
    ]);
  });

  it('reports a blocked channel', async () => {
    const { push, system } = await createPush('android');

    system.channels.get('dose').blocked = true;

    expect((await push.getAccess()).blockedChannels).toEqual(['dose']);
  });

  it('opens the alarm settings', async () => {
    const { push, system } = await createPush('android');

    await push.openSettings('exactAlarms');

    expect(system.openedSettings).toEqual(['alarms']);
  });
});

describe('on iOS', () => {
  it('uses a category whose actions open the app', async () => {
    const { push, system } = await createPush('ios');

    await push.schedule(DOSE);

    const { categoryId } = system.triggers.get('dose/1').notification.ios;
    expect(system.categories.find(({ id }) => id === categoryId)).toMatchObject({
      hiddenPreviewsBodyPlaceholder: 'hidden body',
      actions: [
        { id: 'taken', foreground: true },
        { id: 'skip', foreground: true },
        { id: 'snooze', foreground: true },
      ],
    });
  });

  it("opens the app's settings", async () => {
    const { push } = await createPush('ios');

    await push.openSettings('notifications');

    expect(jest.requireMock('expo-linking').openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the foreground service', () => {
  const NOTIFICATION = { channelName: 'Ring connection', title: 'Title', body: 'Body' };

  function createService(os) {
    const { system } = loadLibrary(os);
    return {
      system,
      service: jest.requireActual('../foregroundService').createNativeForegroundService(),
    };
  }

  it('does not exist on iOS', () => {
    expect(createService('ios').service).toBeNull();
  });

  it('runs with the connectedDevice type only', async () => {
    const { service, system } = createService('android');

    await service.start(NOTIFICATION);

    expect(system.displayed.get('connection').android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [16],
    });
  });

  it('keeps its headless task unfinished until stop', async () => {
    const { service, system } = createService('android');
    const onTaskFinished = jest.fn();
    await service.start(NOTIFICATION);
    const task = system.serviceTask.then(onTaskFinished);
    await jest.advanceTimersByTimeAsync(0);
    expect(onTaskFinished).not.toHaveBeenCalled();

    await service.stop();
    await task;

    expect(system.serviceTask).toBeNull();
  });
});
