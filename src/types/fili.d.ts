/** @file Declares the part of fili, which ships no typings, that the app uses. */

declare module 'fili' {
  type Biquad = { k: number; a: number[]; b: number[]; z: number[] };
  /** `order` counts biquads; `Fs` is the sample rate and `Fc` the cutoff, both in Hz. */
  type FilterDesign = { order: number; characteristic: 'butterworth'; Fs: number; Fc: number };

  const fili: {
    CalcCascades: new () => { lowpass: (design: FilterDesign) => Biquad[] };
    IirFilter: new (biquads: Biquad[]) => { filtfilt: (input: number[]) => number[] };
  };
  export default fili;
}
