import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { encodeWav, extractPcm } from './wav';

it('preserves the samples of any segments, in order', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), (segments) => {
      const pcm = extractPcm(new Uint8Array(encodeWav(segments)));
      expect([...pcm]).toEqual(segments.flatMap((segment) => [...segment]));
    }),
    PROPERTY_OPTIONS,
  );
});

it('skips the filler chunk that iOS writes', () => {
  const wav = Buffer.from('RIFF\0\0\0\0WAVEFLLR\x02\0\0\0\0\0data\x02\0\0\0\x05\x06', 'latin1');
  expect([...extractPcm(wav)]).toEqual([5, 6]);
});

it('rejects a file without a data chunk', () => {
  expect(() => extractPcm(new Uint8Array(20))).toThrow('no data chunk');
});
