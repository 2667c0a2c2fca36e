import { expect } from '@playwright/test';

/** One inbound-rtp statistic of the page's newest connection, or 0 when there is none. */
export function readInboundStatistic(page, kind, name) {
  return page.evaluate(
    async query => {
      const reports =
        (await window.peerConnections
          .at(-1)
          ?.getStats()
          .catch(() => null)) ?? new Map();
      return (
        [...reports.values()].find(
          report => report.type === 'inbound-rtp' && report.kind === query.kind,
        )?.[query.name] ?? 0
      );
    },
    { kind, name },
  );
}

export const countLiveCaptureTracks = page =>
  page.evaluate(() => window.capturedTracks.filter(track => track.readyState === 'live').length);

/** The audio energy in the next 1.2 s that the page plays. Chromium's fake microphone beeps each second. */
async function measureAudioEnergy(page) {
  const readSeconds = () => readInboundStatistic(page, 'audio', 'totalSamplesDuration');
  const readEnergy = () => readInboundStatistic(page, 'audio', 'totalAudioEnergy');
  const [startSeconds, startEnergy] = [await readSeconds(), await readEnergy()];
  await expect.poll(readSeconds, { intervals: [100] }).toBeGreaterThan(startSeconds + 1.2);
  return (await readEnergy()) - startEnergy;
}

export const expectSound = page =>
  expect.poll(() => measureAudioEnergy(page)).toBeGreaterThan(1e-5);

export const expectSilence = page => expect.poll(() => measureAudioEnergy(page)).toBeLessThan(1e-7);

export const expectVideo = page =>
  expect.poll(() => readInboundStatistic(page, 'video', 'framesDecoded')).toBeGreaterThan(3);
