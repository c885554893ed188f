// Loaded up front: with a cold cache they take longer than a test may wait.
import '@/features/map/presentation/maps';
import '@/features/points/presentation/points-page/throw-chart';

import { pointsApi, routingApi, tracksApi } from '@fault-tracker/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { durations } from '@/core/theme';

import { fakeLocation } from '../support/fake-location';
import { at, routeThrough } from '../support/routes';
import {
  anAlarm,
  anAsset,
  fakeServer,
  minutesAgo,
  openApp,
  problem,
  smallRailway,
  tap,
  type,
} from './support';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'faulttracker', extra: {} };
  return { ...actual, __esModule: true, default: { expoConfig } };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
  openURL: jest.fn(async () => true),
}));

beforeEach(() => {
  Constants.expoConfig.extra.hasAndroidMapKey = true;
});

const layOut = (element) =>
  act(async () =>
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    }),
  );
const showMap = async () => layOut(await screen.findByTestId('native-map'));

function railway(points = {}, data = {}) {
  const parents = smallRailway().filter(({ level }) => level !== 'asset');
  const assets = [
    ...parents,
    anAsset({ ...at(1000, 600), accessPoint: at(1000, 510), ...points }),
    anAsset({ id: 'N41', name: 'Signal N41', ...at(0, 0) }),
    anAsset({ id: 'N42', name: 'Signal N42', ...at(0, 1) }),
  ];
  return fakeServer({ assets, ...data });
}

describe('Map', () => {
  test('its panels are built ahead, but the map waits for the first visit', async () => {
    const hidden = { includeHiddenElements: true };
    jest.replaceProperty(durations, 'buildTab', 0);
    await openApp('/', { server: railway() });

    await screen.findByLabelText('Show the whole network', hidden);
    expect(screen.queryByTestId('native-map', hidden)).toBeNull();

    await tap('Map', 'tab');
    expect(screen.getByTestId('native-map')).toBeOnTheScreen();
  });

  test('a live failure recolours its pin, whose card shows the alarm', async () => {
    const { server, sync } = await openApp('/map', { server: railway() });
    await showMap();
    const { picture } = (await screen.findByLabelText('Points 214A, OK')).props;

    server.data.assets.find(({ id }) => id === 'P214A').status = 'failed';
    server.data.alarms.push(anAlarm());
    await sync();
    const pin = await screen.findByLabelText('Points 214A, Failed');
    // The first marker is drawn again; a new one would have another picture.
    await waitFor(() => expect(picture.current).toBe('Points 214A, Failed'));
    await act(async () => fireEvent.press(pin));

    await screen.findByText('Failed · km 12.480');
    await screen.findByText('No detection in reverse');
  });

  test('assets at one place are listed, since zooming cannot part them', async () => {
    await openApp('/map', { server: railway() });
    await showMap();
    const pin = await screen.findByLabelText(/^2 assets: 2\sOK$/);
    await act(async () => fireEvent.press(pin));

    await screen.findByText('2 assets at this place');
    await tap(/Signal N42/);
    await screen.findByRole('button', { name: 'Details' });
  });

  test('every asset of a crowded place can be reached', async () => {
    const server = railway();
    for (let n = 0; n < 13; n += 1) {
      server.data.assets.push(
        anAsset({ id: `R${n}`, name: `Relay ${n}`, ...at(0, 0) }),
      );
    }
    await openApp('/map', { server });
    await showMap();
    const pin = await screen.findByLabelText(/^15 assets/);
    await act(async () => fireEvent.press(pin));
    await tap('Show 3 more');
    expect(
      screen.getAllByRole('button', { name: /Relay|Signal/ }),
    ).toHaveLength(15);
  });

  test('"Show on map" returns to the one set of tabs, whatever the id holds', async () => {
    const server = railway();
    server.data.assets.push(
      anAsset({ id: 'K%20/1', name: 'Relay K1', ...at(500, 300) }),
    );
    await openApp('/equipment', { server });
    await type(/^Search/, 'K1');
    await tap(/Relay K1/);
    await tap('Show on map');
    await screen.findByRole('button', { name: 'Details' });
    expect(router.canDismiss()).toBe(false);
    await tap('Details');
    await screen.findByText('K%20/1');
  });

  test('it centres on the user, with track lines stored before signal was lost', async () => {
    const server = railway({}, { tracksVersion: 'v1' });
    const { coordinates } = routeThrough([0, 0], [5000, 0]).geometry;
    server.on(tracksApi.get, () => ({
      version: 'v1',
      geometry: { type: 'MultiLineString', coordinates: [coordinates] },
    }));
    const location = fakeLocation();
    location.moveTo(at(4000, 0));
    await openApp('/map', { server, ports: { location } });
    server.isReachable = false;
    await showMap();

    await screen.findByLabelText('Your position');
    await screen.findByText('0 assets in view');
    await screen.findByTestId('map-line');
    expect(server.callsTo(tracksApi.get)).toHaveLength(1);
  });

  test('without a key Android explains, and search works all the same', async () => {
    Constants.expoConfig.extra.hasAndroidMapKey = false;
    await openApp('/map', { server: railway() });
    await type('Search assets', '214');
    await tap(/Points 214A/);

    await screen.findByRole('button', { name: 'Navigate' });
    const isAndroid = Platform.OS === 'android';
    expect(!!screen.queryByText('No map in this build')).toBe(isAndroid);
    expect(!!screen.queryByTestId('native-map')).toBe(!isAndroid);
  });

  test('with no assets it says so', async () => {
    await openApp('/map', { server: fakeServer({ assets: [] }) });
    await screen.findByText('No assets configured for your organisation');
  });
});

describe('Navigate', () => {
  async function drive(server, answer) {
    server.on(routingApi.route, answer);
    const location = fakeLocation();
    location.moveTo(at(0, 0));
    await openApp('/asset/P214A/navigate', { server, ports: { location } });
    return (east, north) => act(async () => location.moveTo(at(east, north)));
  }
  const byRoad = () => routeThrough([0, 0], [1000, 0], [1000, 500]);

  test('it counts down to each turn, and arrives in Trackside Guide', async () => {
    const moveTo = await drive(railway(), byRoad);
    await screen.findByText(/^1\.5 km · 2 min · arrive /);
    await moveTo(700, 0);
    await screen.findByText('300 m');

    await moveTo(1000, 500);
    await screen.findByText('Direction: north (0°)');
    for (const fact of ['100 m', 'GPS accuracy ±5 m', 'km 12.480']) {
      expect(screen.getByText(fact)).toBeVisible();
    }
    await moveTo(1000, 598);
    await screen.findByText(/^As close as GPS can tell/);
  });

  test("the last leg is no arrival, and the phone's maps app can take over", async () => {
    const moveTo = await drive(railway(), byRoad);
    await screen.findByText('Step 0: depart');
    await moveTo(1000, 100);
    await screen.findByText('End of the route');
    expect(screen.queryByText(/Step 2/)).toBeNull();

    await tap('Open in Maps');
    const { lat, lng } = at(1000, 510);
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    );
  });

  test.each(['navigate', 'trackside'])(
    'with an imprecise position, %s gives no distance and says how to mend it',
    async (page) => {
      const location = fakeLocation();
      location.moveTo(at(1000, 3400), 3000);
      const server = railway();
      server.on(routingApi.route, () =>
        routeThrough([1000, 3400], [1000, 500]),
      );
      await openApp(`/asset/P214A/${page}`, { server, ports: { location } });
      await screen.findByText(
        /too imprecise \(±3\.0 km\).*Allow precise location/,
      );
      expect(screen.queryByText(/As close as|2\.[89] km/)).toBeNull();
    },
  );

  test('with no access point it says so, and stays', async () => {
    const moveTo = await drive(railway({ accessPoint: null }), byRoad);
    await screen.findByText('No access point is recorded.');
    await screen.findByText('Step 0: depart');
    await moveTo(1000, 500);
    await screen.findByText('The road goes no nearer.');
  });

  test('with no road nearby it gives the straight line', async () => {
    await drive(railway(), () => Promise.reject(problem('no_road_nearby')));
    await screen.findByText(/has no road near you/);
    await screen.findByText('Access point, in a straight line');
    await screen.findByText('1.1 km');
  });

  test.each(['navigate', 'trackside'])(
    'without permission, %s explains and opens the settings',
    async (page) => {
      const location = fakeLocation();
      location.report({ status: 'denied' });
      await openApp(`/asset/P214A/${page}`, { ports: { location } });
      await screen.findByText('Location is needed');
      jest.mocked(Linking.openSettings).mockClear();
      await tap('Open settings');
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    },
  );
});

describe('Points Analysis', () => {
  const empty = {
    from: minutesAgo(30 * 24 * 60),
    to: minutesAgo(0),
    kpis: {
      mttrHours: null,
      mtbfHours: null,
      availabilityPercent: 100,
      failures: 0,
      repairs: 0,
      downtimeHours: 0,
      byMonitoring: null,
    },
    movements: { normal: 0, reverse: 0 },
    series: [],
    thinned: false,
    prediction: null,
  };
  function openAnalysis(answer) {
    const server = fakeServer();
    server.on(pointsApi.analysis, answer);
    return openApp('/asset/P214A/points', { server });
  }

  test('it shows the risk with its drivers, and draws the throws', async () => {
    await openAnalysis(() => ({
      ...empty,
      series: [4000, 6500].map((throwTimeMs, index) => ({
        at: minutesAgo(100 - index),
        direction: 'normal',
        throwTimeMs,
        peakCurrentA: 4,
      })),
      prediction: {
        assetId: 'P214A',
        computedAt: minutesAgo(60),
        failureProb7d: 0.6,
        drivers: ['throw_time_normal', 'of_a_later_version'],
      },
    }));
    await screen.findByText('High risk');
    await screen.findByText('Throws to normal are slower than usual');
    await layOut(
      await screen.findByLabelText('Throw time (s): between 4.0 and 6.5'),
    );
    expect(screen.UNSAFE_getAllByProps({ content: '6.0' })).not.toEqual([]);
  });

  test('a closed fault that still fails shows both availabilities', async () => {
    const byMonitoring = { availabilityPercent: 83.3, downtimeHours: 120 };
    const kpis = { ...empty.kpis, availabilityPercent: 99.9, byMonitoring };
    await openAnalysis(() => ({ ...empty, kpis }));
    for (const text of [
      '99.9 %',
      '83.3 %',
      /A closed fault is still failing/,
    ]) {
      await screen.findByText(text);
    }
  });

  test('the points at risk are listed, and marked on Asset Detail', async () => {
    const prediction = {
      assetId: 'P214A',
      computedAt: minutesAgo(60),
      failureProb7d: 0.86,
      drivers: [],
    };
    const server = fakeServer();
    server.on(pointsApi.atRisk, () => ({
      items: [prediction],
      nextCursor: null,
    }));
    server.on(pointsApi.prediction, () => prediction);
    await openApp('/more', { server });
    await tap('Points at risk');
    expect(
      await screen.findByRole('button', { name: /Points 214A/ }),
    ).toHaveTextContent(/86\s%.*High risk/);
    await act(async () => router.replace('/asset/P214A'));
    await screen.findByRole('button', { name: 'Points Analysis' });
    await screen.findByText('High risk');
  });

  test("a period that is loading does not show another's figures", async () => {
    await openAnalysis(({ query }) =>
      query.days === 30 ? empty : new Promise(() => undefined),
    );
    await screen.findByText('100.0 %');
    await tap('90 days', 'radio');
    expect(screen.queryByText('100.0 %')).toBeNull();
    expect(screen.getByText('No prediction yet')).toBeVisible();
  });

  test("a period that cannot be loaded does not show another's figures", async () => {
    const { server } = await openAnalysis(() => empty);
    await screen.findByText('No prediction yet');
    await screen.findByText('No throws in this period');
    expect(screen.getAllByText('–')).toHaveLength(2);

    server.isReachable = false;
    await tap('90 days', 'radio');
    await screen.findByText('Available online only');
    expect(screen.queryByText('100.0 %')).toBeNull();
  });
});
