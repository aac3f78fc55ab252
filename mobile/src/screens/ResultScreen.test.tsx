import { act, screen } from '@testing-library/react-native';
import {
  buildInDepthScore,
  buildProUser,
  buildSummary,
  buildTopic,
  buildUser,
} from '../../test/factories';
import { arrangeRecordedState } from '../../test/practiceSteps';
import { advanceTime, pressButton, renderApp, skipTime } from '../../test/renderApp';
import { buildErrorReply } from '../../test/stubServer';
import type { TestDevice } from '../../test/testDevice';
import type { InDepthScore } from '../domain/types';
import type { Account } from '../store/account';

interface SubmitOptions {
  isPro?: boolean;
  transcript?: string | null;
  arrange?: (device: TestDevice, account: Account) => void;
}

async function submitRecording({ isPro, transcript, arrange }: SubmitOptions = {}) {
  const device = await renderApp({
    user: isPro ? buildProUser() : buildUser(),
    topics: [
      buildTopic({ relatedIds: ['t002'] }),
      buildTopic({ id: 't002', title: 'Herd immunity' }),
    ],
    arrange(account, testDevice) {
      arrangeRecordedState(account, testDevice, transcript);
      arrange?.(testDevice, account);
    },
  });
  await pressButton('Review and submit');
  await pressButton('Submit');
  return device;
}

async function closeAd(device: TestDevice) {
  await skipTime(device, 5000);
  await pressButton('See my result');
}

function replyWithScore({ server }: TestDevice, inDepthScore: InDepthScore = buildInDepthScore()) {
  server.handle('POST /sessions/*/score', ({ route }) => {
    const saved = server.requests.find(
      (request) => request.route === `PUT /sessions/${route.split('/')[2]}`,
    );
    return { body: { ...(saved?.body as object), scoreStatus: 'ready', inDepthScore } };
  });
}

describe('for a free user', () => {
  test('shows an ad before the score', async () => {
    await submitRecording();

    expect(screen.getByText('Test ad')).toBeOnTheScreen();
    expect(screen.queryByText('Keyword score')).not.toBeOnTheScreen();
  });

  test('shows the keyword score after the ad', async () => {
    await closeAd(await submitRecording());

    expect(screen.getByLabelText('Score 60 out of 100')).toBeOnTheScreen();
  });

  test('skips an ad that fails to load', async () => {
    await submitRecording({ arrange: ({ services }) => (services.ads.script.failsToLoad = true) });

    expect(screen.getByText('You passed')).toBeOnTheScreen();
  });

  test('shows no ad when the result is opened again', async () => {
    const device = await submitRecording({
      arrange: (_, { practice }) =>
        practice.setState({
          assignment: {
            date: '2027-01-15',
            rerollCount: 0,
            topicIdByCategory: { any: 't001' },
            offeredIds: [],
          },
        }),
    });
    await closeAd(device);
    await pressButton('Close');

    await pressButton('See your result');

    expect(device.services.ads.loadCount).toBe(1);
  });

  test('starts the related topic', async () => {
    await closeAd(await submitRecording());

    await pressButton('Do this next, Herd immunity');

    expect(screen.getByRole('heading', { name: 'Herd immunity' })).toBeOnTheScreen();
  });

  test('counts the passes to the next medal', async () => {
    await closeAd(await submitRecording());

    expect(screen.getByText('2 passes to Bronze')).toBeOnTheScreen();
  });

  test('says that a topic which did not pass will return', async () => {
    await closeAd(await submitRecording({ transcript: 'Something about germs.' }));

    expect(screen.getByText(/This topic will be back on Today/)).toBeOnTheScreen();
  });

  test('opens the Paywall, which says when the store is unavailable', async () => {
    await closeAd(
      await submitRecording({
        arrange: ({ services }) => (services.billing.script.isStoreAvailable = false),
      }),
    );

    await pressButton(/^See what you got wrong, too/);

    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
  });

  test('shows the bronze medal on the third pass', async () => {
    const passes = [buildSummary({ topicId: 'a' }), buildSummary({ topicId: 'b' })];

    await closeAd(
      await submitRecording({ arrange: (_, { history }) => history.mergeSessions(passes) }),
    );

    expect(screen.getByText('Bronze medal')).toBeOnTheScreen();
  });

  test('offers to record again, with no ad, when the server hears no words', async () => {
    const device = await submitRecording({
      transcript: null,
      arrange: ({ server }) =>
        server.handle('POST /sessions/*/transcription', () => ({ body: { transcript: '' } })),
    });

    await pressButton('Record again');

    expect(screen.getByText('Take 1 of 3')).toBeOnTheScreen();
    expect(device.services.ads.loadCount).toBe(0);
  });
});

describe('for a Pro user', () => {
  test('shows the in-depth score without an ad', async () => {
    const device = await submitRecording({
      isPro: true,
      arrange: (testDevice) => replyWithScore(testDevice),
    });

    expect(screen.getByLabelText('Accuracy: 6 out of 10')).toBeOnTheScreen();
    expect(device.services.ads.loadCount).toBe(0);
  });

  test('quotes a mistake with its correction', async () => {
    const mistake = {
      quote: 'it kills the virus',
      correction: 'Your body does.',
      certainty: 'error',
    } as const;
    const score = buildInDepthScore({ misconceptions: [mistake] });

    await submitRecording({ isPro: true, arrange: (device) => replyWithScore(device, score) });

    expect(screen.getByText('“it kills the virus”')).toBeOnTheScreen();
    expect(screen.getByText('Your body does.')).toBeOnTheScreen();
  });

  test('shows the first correction before the streak', async () => {
    const score = buildInDepthScore({
      misconceptions: [{ quote: 'it kills', correction: 'Your body does.', certainty: 'error' }],
    });

    await submitRecording({ isPro: true, arrange: (device) => replyWithScore(device, score) });

    expect(screen.getAllByText(/^(Fix this first|1-day streak)$/)[0]).toHaveTextContent(
      'Fix this first',
    );
  });

  test('shows a link in a tip as plain text', async () => {
    const score = buildInDepthScore({ tips: ['Read [this](https://example.com).'] });

    await submitRecording({ isPro: true, arrange: (device) => replyWithScore(device, score) });

    expect(screen.getByText('Read [this](https://example.com).')).toBeOnTheScreen();
  });

  test('falls back to the keyword score after 20 seconds', async () => {
    await submitRecording({
      isPro: true,
      arrange: ({ server }) => server.handle('POST /sessions/*/score', () => new Promise(() => {})),
    });
    expect(screen.getByText('Reading your explanation…')).toBeOnTheScreen();

    await advanceTime(20_000);

    expect(screen.getByText('Fallback')).toBeOnTheScreen();
  });

  test('falls back at once when the score is refused', async () => {
    await submitRecording({
      isPro: true,
      arrange: ({ server }) =>
        server.handle('POST /sessions/*/score', () => buildErrorReply(429, 'quota_exceeded')),
    });

    expect(screen.getByText('Fallback')).toBeOnTheScreen();
  });

  test('gets the in-depth score when the connection returns', async () => {
    const device = await submitRecording({
      isPro: true,
      arrange: (testDevice) => testDevice.setOnline(false),
    });
    expect(screen.getByText(/You’re offline, so here’s your keyword score/)).toBeOnTheScreen();

    replyWithScore(device);
    act(() => device.setOnline(true));
    await advanceTime();

    expect(screen.getByLabelText('Accuracy: 6 out of 10')).toBeOnTheScreen();
  });
});
